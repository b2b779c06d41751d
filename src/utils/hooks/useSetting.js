import { useStore } from 'zustand';

import { useRuntime } from './useRuntime.js';

export function useSetting(name) {
  return useStore(useRuntime().settingsStore, (state) => state.settings[name]);
}

export function useUpdateSettings() {
  return useStore(useRuntime().settingsStore, (state) => state.updateSettings);
}
