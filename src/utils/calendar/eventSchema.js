import { boolean, number, object, string } from 'yup';

import { isWithinCalendar } from './gregorianDates.js';
import { isValidLocalDate } from './localDate.js';
import {
  FIRST_CALENDAR_YEAR,
  LAST_CALENDAR_YEAR,
  MAX_EVENT_NOTE_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  TIME_PATTERN,
} from '../../constants/calendar.js';
import { MAX_REMINDER_OFFSET_DAYS } from '../../constants/reminders.js';
import { countCodePoints } from '../text/countCodePoints.js';
import { normalizeSingleLine } from '../text/normalizeSingleLine.js';

export function normalizeEventNote(note) {
  return note.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

function defineText(fieldName, normalizeText, maxLength) {
  return string()
    .transform((text) => (typeof text === 'string' ? normalizeText(text) : text))
    .test(
      'maxLength',
      `Shorten the ${fieldName} to ${maxLength.toLocaleString('en-GB')} characters or fewer.`,
      (text) => countCodePoints(text ?? '') <= maxLength,
    );
}

export const eventSchema = object({
  title: defineText('title', normalizeSingleLine, MAX_EVENT_TITLE_LENGTH).required(
    'Give the event a title.',
  ),
  startDate: string()
    .required('Choose a date.')
    .test(
      'calendarRange',
      `Choose a date between ${FIRST_CALENDAR_YEAR} and ${LAST_CALENDAR_YEAR}.`,
      (date) => !date || (isValidLocalDate(date) && isWithinCalendar(date)),
    ),
  time: string()
    .nullable()
    .default(null)
    .matches(TIME_PATTERN, 'Choose a time between 00:00 and 23:59.'),
  repeatsYearly: boolean().default(false),
  description: defineText('note', normalizeEventNote, MAX_EVENT_NOTE_LENGTH).default(''),
  isReminderOn: boolean().default(false),
  reminderOffsetDays: number().integer().min(0).max(MAX_REMINDER_OFFSET_DAYS).default(0),
});
