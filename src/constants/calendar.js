export const FIRST_CALENDAR_YEAR = 1900;
export const LAST_CALENDAR_YEAR = 2100;

export const USER_TRADITION = 'user';
export const MAX_EVENT_TITLE_LENGTH = 80;
export const MAX_EVENT_NOTE_LENGTH = 2000;

// A year of 13 lunations has up to 385 days, so every yearly event recurs within this range.
export const LOOKAHEAD_DAYS = 390;
export const ASTRO_CACHE_LIFETIME_DAYS = 365;

// Used only when the computation throws.
export const FALLBACK_SEASON_DATES = {
  marchEquinox: '03-20',
  juneSolstice: '06-21',
  septEquinox: '09-22',
  decSolstice: '12-21',
};

// The argument of a solstice or equinox rule, and its kind of AstroDate.
export const SEASON_KINDS = {
  march: 'marchEquinox',
  june: 'juneSolstice',
  september: 'septEquinox',
  december: 'decSolstice',
};

export const MOON_PHASE_NAMES = {
  newMoon: 'New moon',
  waxingCrescent: 'Waxing crescent',
  firstQuarter: 'First quarter',
  waxingGibbous: 'Waxing gibbous',
  fullMoon: 'Full moon',
  waningGibbous: 'Waning gibbous',
  lastQuarter: 'Last quarter',
  waningCrescent: 'Waning crescent',
};

// Indexed as Date.prototype.getDay is.
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const UPCOMING_EVENT_COUNT = 8;
export const FIRST_WEEKDAY_CHOICES = [1, 0, 6];

export const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
