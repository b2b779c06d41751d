import dayjs from 'dayjs';

import { getTriggerTime } from './planReminders.js';

/** Says when the first reminder still to come among occurrences is due. */
export function describeNextReminder(occurrences, notifyHour, currentTime) {
  const triggerTime = occurrences
    .map((occurrence) => getTriggerTime(occurrence, notifyHour))
    .find((time) => time > currentTime);
  return triggerTime === undefined
    ? 'That time has passed, so no reminder will be sent.'
    : `Next: ${dayjs(triggerTime).format('ddd D MMM YYYY [at] HH:mm')}`;
}
