// A month is a "YYYY-MM" string.
import { addDays, getDayNumber, getWeekdayIndex } from './localDate.js';
import { FIRST_CALENDAR_YEAR, LAST_CALENDAR_YEAR } from '../../constants/calendar.js';

export function getYear(localDate) {
  return Number(localDate.slice(0, 4));
}

export function getMonth(localDate) {
  return localDate.slice(0, 7);
}

/** monthIndex is 0 for January, and may run into other years. */
export function buildMonth(year, monthIndex) {
  return getMonth(new Date(Date.UTC(year, monthIndex)).toISOString());
}

export function addMonths(month, monthCount) {
  return buildMonth(getYear(month), Number(month.slice(5)) - 1 + monthCount);
}

export function getLastDateOfMonth(month) {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

/** Negative if toDate is the earlier one. */
export function countDaysBetween(fromDate, toDate) {
  return getDayNumber(toDate) - getDayNumber(fromDate);
}

export function findWeekdayOnOrAfter(localDate, weekdayIndex) {
  return addDays(localDate, (weekdayIndex - getWeekdayIndex(localDate) + 7) % 7);
}

/** Includes both ends. */
export function listYears(firstYear, lastYear) {
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

/** The same day in another year. 29 February becomes the 28th in a common year. */
export function getAnniversary(localDate, year) {
  return localDate.endsWith('-02-29')
    ? getLastDateOfMonth(`${year}-02`)
    : `${year}${localDate.slice(4)}`;
}

export function isWithinCalendar(dateOrMonth) {
  return getYear(dateOrMonth) >= FIRST_CALENDAR_YEAR && getYear(dateOrMonth) <= LAST_CALENDAR_YEAR;
}

export function getFirstDateOfMonth(month) {
  return `${month}-01`;
}
