import { useSetting } from './useSetting.js';

/** The settings that decide which events and dates are shown. */
export function useCalendarSettings() {
  return {
    calendarSystem: useSetting('calendarSystem'),
    enabledTraditions: useSetting('enabledTraditions'),
    hemisphere: useSetting('hemisphere'),
  };
}
