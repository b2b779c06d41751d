import { SETTINGS_STORAGE_KEY } from '../../src/constants/settings.js';

export function createFakeSettingsStorage(settings) {
  const items = new Map(settings && [[SETTINGS_STORAGE_KEY, JSON.stringify(settings)]]);
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
