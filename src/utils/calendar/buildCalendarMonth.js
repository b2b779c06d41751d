import { getMoonPhase } from './getMoonPhase.js';
import { countDaysBetween, getLastDateOfMonth, getYear } from './gregorianDates.js';
import { addDays } from './localDate.js';
import { listOccurrences } from './occurrences.js';
import {
  findTraditionalMonth,
  getTraditionalDate,
  listTraditionalMonths,
} from './traditionalMonths.js';

export function getMonthRange(month) {
  return { firstDate: `${month}-01`, lastDate: getLastDateOfMonth(month) };
}

function buildDay(localDate, traditionalMonths, occurrences) {
  const dayOccurrences = occurrences.filter(
    ({ startDate, endDate }) => startDate <= localDate && localDate <= endDate,
  );
  const moonPhase = getMoonPhase(localDate);
  return {
    traditionalDate: getTraditionalDate(
      findTraditionalMonth(traditionalMonths, localDate),
      localDate,
    ),
    newOrFullMoon: moonPhase.cycleFraction % 0.5 === 0 ? moonPhase : null,
    eventCount: dayOccurrences.length,
    traditions: [
      ...new Set(
        dayOccurrences.flatMap(({ event, relatedEvents }) =>
          [event, ...relatedEvents].map(({ tradition }) => tradition),
        ),
      ),
    ],
  };
}

/** What the grid shows. calendar is { events, astroDates, settings }, loaded for getMonthRange(month). */
export function buildCalendarMonth(calendar, month) {
  const { firstDate, lastDate } = getMonthRange(month);
  const { calendarSystem } = calendar.settings;
  const traditionalMonths = listTraditionalMonths(
    calendarSystem,
    getYear(month),
    calendar.astroDates,
  ).filter(({ startDate, endDate }) => startDate <= lastDate && endDate >= firstDate);
  const occurrences = listOccurrences(calendar, { firstDate, lastDate });
  const dates = Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) =>
    addDays(firstDate, index),
  );
  return {
    month,
    calendarSystem,
    traditionalMonths,
    daysByDate: Object.fromEntries(
      dates.map((date) => [date, buildDay(date, traditionalMonths, occurrences)]),
    ),
  };
}
