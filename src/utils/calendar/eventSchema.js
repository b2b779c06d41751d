import { boolean, number, object, string } from 'yup';

import {
  FIRST_CALENDAR_YEAR,
  LAST_CALENDAR_YEAR,
  MAX_EVENT_NOTE_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
} from '../../constants/calendar.js';
import { MAX_REMINDER_OFFSET_DAYS } from '../../constants/reminders.js';
import { isWithinCalendar } from './gregorianDates.js';
import { addDays, getDayNumber } from './localDate.js';

export function cleanEventTitle(title) {
  return title.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function cleanEventNote(note) {
  return note.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text) {
  return [...text].length;
}

function isRealDate(text) {
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(getDayNumber(text)) && addDays(text, 0) === text
  );
}

function defineText(fieldName, cleanText, maxLength) {
  return string()
    .transform((text) => (typeof text === 'string' ? cleanText(text) : text))
    .test(
      'maxLength',
      `Shorten the ${fieldName} to ${maxLength.toLocaleString('en-GB')} characters or fewer.`,
      (text) => countCharacters(text ?? '') <= maxLength,
    );
}

export const eventSchema = object({
  title: defineText('title', cleanEventTitle, MAX_EVENT_TITLE_LENGTH).required(
    'Give the event a title.',
  ),
  startDate: string()
    .required('Choose a date.')
    .test(
      'calendarRange',
      `Choose a date between ${FIRST_CALENDAR_YEAR} and ${LAST_CALENDAR_YEAR}.`,
      (date) => !date || (isRealDate(date) && isWithinCalendar(date)),
    ),
  time: string()
    .nullable()
    .default(null)
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time between 00:00 and 23:59.'),
  repeatsYearly: boolean().default(false),
  description: defineText('note', cleanEventNote, MAX_EVENT_NOTE_LENGTH).default(''),
  isReminderOn: boolean().default(false),
  reminderOffsetDays: number().integer().min(0).max(MAX_REMINDER_OFFSET_DAYS).default(0),
});
