import { getYear } from './gregorianDates.js';
import { addDays } from './localDate.js';
import { listOccurrences } from './occurrences.js';
import {
  findTraditionalMonth,
  getTraditionalDate,
  listTraditionalMonths,
} from './traditionalMonths.js';
import { LOOKAHEAD_DAYS } from '../../constants/calendar.js';

export function getLookaheadRange(localDate) {
  return { firstDate: localDate, lastDate: addDays(localDate, LOOKAHEAD_DAYS) };
}

/** calendar is { events, astroDates, settings }, loaded for getLookaheadRange(localDate). */
export function buildCalendarDay(calendar, localDate) {
  const months = listTraditionalMonths(
    calendar.settings.calendarSystem,
    getYear(localDate),
    calendar.astroDates,
  );
  const traditionalMonth = findTraditionalMonth(months, localDate);
  const occurrences = listOccurrences(calendar, getLookaheadRange(localDate));
  const laterOccurrences = occurrences.filter(({ startDate }) => startDate > localDate);
  return {
    localDate,
    traditionalMonth,
    traditionalDate: getTraditionalDate(traditionalMonth, localDate),
    occurrences: occurrences.filter(({ startDate }) => startDate <= localDate),
    laterOccurrences,
    nextOccurrence: laterOccurrences[0] ?? null,
  };
}
