import { createStore } from 'zustand';

import { parseSettings } from './parseSettings.js';
import { DEFAULT_SETTINGS, SETTINGS_STORAGE_KEY } from '../../constants/settings.js';

function decodeSettings(json) {
  try {
    return parseSettings(JSON.parse(json));
  } catch (error) {
    console.warn(`${SETTINGS_STORAGE_KEY} is not valid JSON; using DEFAULT_SETTINGS`, error);
    return DEFAULT_SETTINGS;
  }
}

/** storage has AsyncStorage's interface. A change applies at once and is then written. */
export async function loadSettingsStore({ storage, onWriteError }) {
  const storedSettings = decodeSettings(await storage.getItem(SETTINGS_STORAGE_KEY));

  return createStore((set, get) => ({
    settings: storedSettings,
    async updateSettings(changes) {
      const settings = parseSettings({ ...get().settings, ...changes });
      set({ settings });
      await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings)).catch(onWriteError);
    },
    async resetSettings() {
      await storage.removeItem(SETTINGS_STORAGE_KEY);
      set({ settings: DEFAULT_SETTINGS });
    },
  }));
}
