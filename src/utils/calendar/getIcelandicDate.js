import { getYear } from './gregorianDates.js';
import {
  findTraditionalMonth,
  getTraditionalDate,
  listTraditionalMonths,
} from './traditionalMonths.js';

/** Returns { monthName, dayOfMonth }. Aukanætr and Sumarauki are counted from 1, like months. */
export function getIcelandicDate(localDate) {
  const months = listTraditionalMonths('norse', getYear(localDate));
  return getTraditionalDate(findTraditionalMonth(months, localDate), localDate);
}
