import { createStore } from 'zustand';

export function createToastStore() {
  return createStore((set, get) => ({
    toast: null,
    /** options: { isError, icon, actionLabel, onAction }. A new toast replaces the current one. */
    showToast: (message, options) => set({ toast: { message, ...options } }),
    dismissToast(toast) {
      if (get().toast === toast) {
        set({ toast: null });
      }
    },
  }));
}
