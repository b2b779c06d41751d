import { DEVICE_SETTING_NAMES } from '../../constants/backup.js';
import { parseSettings } from '../stores/parseSettings.js';

/** The valid settings that are included in a backup. */
export function selectPortableSettings(settings) {
  return Object.fromEntries(
    Object.entries(parseSettings(settings)).filter(
      ([name]) => !DEVICE_SETTING_NAMES.includes(name),
    ),
  );
}

export function hasDifferentSettings(backup, currentSettings) {
  return (
    JSON.stringify(backup.settings) !== JSON.stringify(selectPortableSettings(currentSettings))
  );
}
