// A localDate is a "YYYY-MM-DD" calendar day. Day arithmetic uses UTC, which has no daylight saving.
import dayjs from 'dayjs';

export const MS_PER_DAY = 86_400_000;

/** The calendar day of an instant in the device's time zone. */
export function getLocalDate(instant) {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Days since 1970-01-01. */
export function getDayNumber(localDate) {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function getDateOfDayNumber(dayNumber) {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(localDate, dayCount) {
  return getDateOfDayNumber(getDayNumber(localDate) + dayCount);
}

/** 0 is Sunday. */
export function getWeekdayIndex(localDate) {
  return new Date(localDate).getUTCDay();
}

/** Formats with a dayjs template. Noon is used because midnight may not exist on a daylight saving day. */
export function formatLocalDate(localDate, template) {
  return dayjs(`${localDate}T12:00`).format(template);
}

export function getMsUntilNextDay(instant) {
  // The end of the day is ambiguous where daylight saving ends at midnight, but the next start is not.
  const nextDay = new Date(instant.getFullYear(), instant.getMonth(), instant.getDate() + 1);
  return nextDay - instant;
}

/** Date accepts 30 February and moves it to March, so the value must also survive a round trip. */
export function isValidLocalDate(value) {
  return (
    typeof value === 'string' &&
    /^[12]\d{3}-\d\d-\d\d$/.test(value) &&
    Boolean(new Date(value).toJSON()?.startsWith(value))
  );
}
