import { addDays } from './localDate.js';
import { expandEvents } from './occurrences.js';
import { LOOKAHEAD_DAYS } from '../../constants/calendar.js';

const OCCURRENCE_COUNT = 4;

export function getNextOccurrencesRange(firstDate) {
  return { firstDate, lastDate: addDays(firstDate, LOOKAHEAD_DAYS * OCCURRENCE_COUNT) };
}

/** The first few occurrences that end on or after fromDate. A user event that does not repeat has its one, even if past. */
export function listNextOccurrences(event, fromDate, context) {
  const shouldUseStartDate =
    event.startDate && (!event.repeatsYearly || event.startDate > fromDate);
  const range = getNextOccurrencesRange(shouldUseStartDate ? event.startDate : fromDate);
  return expandEvents([event], range, context).slice(0, OCCURRENCE_COUNT);
}
