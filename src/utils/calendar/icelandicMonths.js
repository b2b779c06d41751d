import { findWeekdayOnOrAfter } from './gregorianDates.js';
import { addDays } from './localDate.js';
import { ICELANDIC_MONTHS } from '../../constants/traditionalMonths.js';

const THURSDAY = 4;

/** month is a row of ICELANDIC_MONTHS, in the year whose summer begins in April of summerYear. */
export function getIcelandicMonthStart({ offsetDays }, summerYear) {
  const anchorYear = offsetDays < 0 ? summerYear + 1 : summerYear;
  return addDays(findWeekdayOnOrAfter(`${anchorYear}-04-19`, THURSDAY), offsetDays);
}

/** Returns [{ name, startDate }]. Sumarauki has no days in a common year, and is then left out. */
export function listIcelandicMonths(summerYear) {
  return ICELANDIC_MONTHS.map((month) => ({
    name: month.name,
    startDate: getIcelandicMonthStart(month, summerYear),
  })).filter((month, index, months) => month.startDate !== months[index + 1]?.startDate);
}
