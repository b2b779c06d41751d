import { HALF_MONTHS } from '../../constants/birthRunes.js';
import { addDays, formatLocalDate } from '../calendar/localDate.js';

// No half-month starts or ends on 29 February, so any year gives the same days.
const REFERENCE_YEAR = 2001;

const PERIODS = HALF_MONTHS.map(({ runeId, startDay }, index) => {
  const nextStartDay = HALF_MONTHS[(index + 1) % HALF_MONTHS.length].startDay;
  return { runeId, index, startDay, nextStartDay };
});

function containsDay({ startDay, nextStartDay }, monthDay) {
  const isAcrossNewYear = startDay > nextStartDay;
  return isAcrossNewYear
    ? monthDay >= startDay || monthDay < nextStartDay
    : monthDay >= startDay && monthDay < nextStartDay;
}

/** birthDate is "YYYY-MM-DD". Returns { runeId, index, periodText }, where index is into HALF_MONTHS. */
export function getBirthRune(birthDate) {
  const { runeId, index, startDay, nextStartDay } = PERIODS.find((period) =>
    containsDay(period, birthDate.slice(-5)),
  );
  const startDate = `${REFERENCE_YEAR}-${startDay}`;
  const endDate = addDays(`${REFERENCE_YEAR}-${nextStartDay}`, -1);
  const periodText = [startDate, endDate]
    .map((date) => formatLocalDate(date, 'D MMMM'))
    .join(' to ');
  return { runeId, index, periodText };
}
