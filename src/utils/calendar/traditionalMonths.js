import { countDaysBetween, listYears } from './gregorianDates.js';
import { listIcelandicMonths } from './icelandicMonths.js';
import { addDays } from './localDate.js';
import { listAngloSaxonMonths, listColignyMonths } from './lunarMonths.js';

const MONTH_LISTERS = {
  norse: listIcelandicMonths,
  anglosaxon: listAngloSaxonMonths,
  celtic: listColignyMonths,
};

/** Consecutive months, [{ name, startDate, endDate, isApproximate }], that cover all of the Gregorian year. */
export function listTraditionalMonths(calendarSystem, year, astroDates) {
  const months = listYears(year - 1, year + 1).flatMap((startYear) =>
    MONTH_LISTERS[calendarSystem](startYear, astroDates),
  );
  return months
    .slice(0, -1)
    .map((month, index) => ({ ...month, endDate: addDays(months[index + 1].startDate, -1) }));
}

export function findTraditionalMonth(months, localDate) {
  return months.find((month) => localDate <= month.endDate);
}

export function getTraditionalDate(month, localDate) {
  return { monthName: month.name, dayOfMonth: countDaysBetween(month.startDate, localDate) + 1 };
}
