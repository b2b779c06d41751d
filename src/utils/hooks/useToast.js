import { useStore } from 'zustand';

import { useRuntime } from './useRuntime.js';

/** Returns showToast(message, { isError, icon, actionLabel, onAction }). */
export function useToast() {
  return useStore(useRuntime().toastStore, (state) => state.showToast);
}
