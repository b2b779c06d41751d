import dayjs from 'dayjs';

/** Milliseconds since 1970 at the "HH:mm" clockTime of localDate, in the device's time zone. */
export function getLocalTime(localDate, clockTime) {
  return dayjs(`${localDate}T${clockTime}`).valueOf();
}
