import { countDaysBetween, getMonth, getYear } from './gregorianDates.js';
import { formatLocalDate } from './localDate.js';
import { isUserEvent } from './occurrences.js';
import { TRADITION_LABELS } from '../../constants/lore.js';

export function getTraditionLabel(event) {
  return isUserEvent(event) ? 'Your event' : TRADITION_LABELS[event.tradition];
}

export function describeDayOffset(dayCount) {
  const nearbyLabels = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
  const dayCountText = `${Math.abs(dayCount).toLocaleString('en-GB')} days`;
  return nearbyLabels[dayCount] ?? (dayCount > 0 ? `In ${dayCountText}` : `${dayCountText} ago`);
}

/** Such as "Day 2 of 3". It is null unless localDate is within a feast of several days. */
export function describeFeastDay({ event, startDate, endDate }, localDate) {
  const isUnderWay = startDate < endDate && startDate <= localDate && localDate <= endDate;
  return isUnderWay
    ? `Day ${countDaysBetween(startDate, localDate) + 1} of ${event.durationDays}`
    : null;
}

export function describeCountdown(occurrence, today) {
  return (
    describeFeastDay(occurrence, today) ??
    describeDayOffset(countDaysBetween(today, occurrence.startDate))
  );
}

/** Such as "22–24 January 2027" or "28 June – 11 July 2029". */
export function formatDateRange({ startDate, endDate }, { monthTemplate = 'MMMM' } = {}) {
  const fullTemplate = `D ${monthTemplate} YYYY`;
  const endText = formatLocalDate(endDate, fullTemplate);
  if (startDate === endDate) {
    return endText;
  }
  if (getMonth(startDate) === getMonth(endDate)) {
    return `${formatLocalDate(startDate, 'D')}–${endText}`;
  }
  const isSameYear = getYear(startDate) === getYear(endDate);
  return `${formatLocalDate(startDate, isSameYear ? `D ${monthTemplate}` : fullTemplate)} – ${endText}`;
}

export function formatTraditionalDate({ monthName, dayOfMonth }) {
  return `${dayOfMonth} ${monthName}`;
}
