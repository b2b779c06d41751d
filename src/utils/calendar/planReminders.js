import dayjs from 'dayjs';

import { describeDayOffset } from './describeOccurrence.js';
import { getLocalTime } from './getLocalTime.js';
import { addDays, getLocalDate } from './localDate.js';
import { expandEvents, getOccurrenceKey, isEventShown, mergeSharedFeasts } from './occurrences.js';
import {
  MAX_REMINDER_OFFSET_DAYS,
  MAX_SCHEDULED_REMINDERS,
  RESCHEDULE_PROMPT,
  RESCHEDULE_PROMPT_DELAY_MS,
  REMINDER_HORIZON_MONTHS,
} from '../../constants/reminders.js';
import { joinDetails } from '../text/joinDetails.js';

export function formatHour(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** An event with a time is reminded at that time, and any other at notifyHour. */
export function getTriggerTime({ event, startDate }, notifyHour) {
  return getLocalTime(
    addDays(startDate, -event.reminderOffsetDays),
    event.time ?? formatHour(notifyHour),
  );
}

function getHorizonTime(currentTime) {
  return dayjs(currentTime).add(REMINDER_HORIZON_MONTHS, 'month').valueOf();
}

/** The dates of the events whose reminders can fall within the horizon. */
export function getReminderRange(currentTime) {
  return {
    firstDate: getLocalDate(currentTime),
    lastDate: addDays(getLocalDate(getHorizonTime(currentTime)), MAX_REMINDER_OFFSET_DAYS),
  };
}

function buildReminder({ occurrence, triggerTime }) {
  const { event, startDate, isApproximate } = occurrence;
  const dayText = describeDayOffset(event.reminderOffsetDays);
  return {
    id: getOccurrenceKey(occurrence),
    triggerTime,
    title: event.title,
    body: joinDetails([
      event.time ? `${dayText} at ${event.time}` : dayText,
      isApproximate && 'approximate',
      event.summary,
    ]),
    data: { eventId: event.id, date: startDate },
  };
}

/** Returns the notifications to schedule, soonest first: [{ id, triggerTime, title, body, data }]. */
export function planReminders({ events, astroDates, settings }, currentTime) {
  const { enabledTraditions, hemisphere, notifyHour } = settings;
  const horizonTime = getHorizonTime(currentTime);
  const remindedEvents = events.filter(
    (event) => event.isReminderOn && isEventShown(event, enabledTraditions),
  );
  const occurrences = expandEvents(remindedEvents, getReminderRange(currentTime), {
    astroDates,
    hemisphere,
  });
  const triggers = mergeSharedFeasts(occurrences)
    .map((occurrence) => ({ occurrence, triggerTime: getTriggerTime(occurrence, notifyHour) }))
    .filter(({ triggerTime }) => triggerTime > currentTime && triggerTime <= horizonTime)
    .sort((first, second) => first.triggerTime - second.triggerTime);

  const reminders = triggers.slice(0, MAX_SCHEDULED_REMINDERS).map(buildReminder);
  if (triggers.length > reminders.length) {
    const triggerTime = reminders[reminders.length - 1].triggerTime + RESCHEDULE_PROMPT_DELAY_MS;
    reminders.push({ ...RESCHEDULE_PROMPT, triggerTime, data: {} });
  }
  return reminders;
}
