import { FIRST_WEEKDAY_CHOICES } from '../../constants/calendar.js';
import {
  CALENDAR_SYSTEMS,
  CALENDAR_TRADITIONS,
  DEFAULT_SETTINGS,
  HEMISPHERE_LABELS,
  SPEECH_RATES,
  THEME_LABELS,
} from '../../constants/settings.js';
import { READING_FONT_SIZES } from '../../constants/typography.js';

const isBoolean = (value) => typeof value === 'boolean';

const VALIDATORS = {
  theme: (value) => Object.keys(THEME_LABELS).includes(value),
  speechRate: (value) => SPEECH_RATES.includes(value),
  readingFontSize: (value) => READING_FONT_SIZES.includes(value),
  isXpHidden: isBoolean,
  notifyHour: (value) => Number.isInteger(value) && value >= 0 && value <= 23,
  enabledTraditions: (value) =>
    Array.isArray(value) && value.every((item) => CALENDAR_TRADITIONS.includes(item)),
  calendarSystem: (value) => CALENDAR_SYSTEMS.includes(value),
  hemisphere: (value) => Object.keys(HEMISPHERE_LABELS).includes(value),
  firstDayOfWeek: (value) => FIRST_WEEKDAY_CHOICES.includes(value),
  hasSeenIntroduction: isBoolean,
  hasSeenExportNotice: isBoolean,
};

/** Returns complete settings. A missing or invalid value takes its default; unknown keys are dropped. */
export function parseSettings(storedSettings) {
  return Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, defaultValue]) => {
      const value = storedSettings?.[name];
      return [name, VALIDATORS[name](value) ? value : defaultValue];
    }),
  );
}
