import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime.js';

/** Returns showToast(message, { isError, icon, actionLabel, onAction }). */
export function useToast() {
  return useStore(useRuntime().toastStore, (state) => state.showToast);
}

/** Returns runAction(action, failureMessage), which shows the message if action throws. It resolves to whether action succeeded. */
export function useActionRunner() {
  const showToast = useToast();
  return useCallback(
    async (action, failureMessage) => {
      try {
        await action();
        return true;
      } catch (error) {
        console.warn(failureMessage, error);
        showToast(failureMessage, { isError: true });
        return false;
      }
    },
    [showToast],
  );
}
