export const SETTINGS_STORAGE_KEY = 'runestead.settings';

export const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };
export const HEMISPHERE_LABELS = { north: 'Northern', south: 'Southern' };
export const CALENDAR_SYSTEMS = ['norse', 'anglosaxon', 'celtic'];
export const CALENDAR_TRADITIONS = ['norse', 'anglosaxon', 'celtic', 'wiccan'];
export const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];

export const DEFAULT_SETTINGS = {
  theme: 'system',
  speechRate: 1,
  readingFontSize: 19,
  isXpHidden: false,
  notifyHour: 9,
  enabledTraditions: CALENDAR_TRADITIONS,
  calendarSystem: 'norse',
  hemisphere: 'north',
  // 0 is Sunday, as in Date.prototype.getDay.
  firstDayOfWeek: 1,
  hasSeenIntroduction: false,
  hasSeenExportNotice: false,
};
