import { useCallback } from 'react';

import { useToast } from './useToast.js';

/** Returns runAction(action, failureMessage), which shows the message if action throws. It resolves to whether action succeeded. */
export function useActionRunner() {
  const showToast = useToast();
  return useCallback(
    async (action, failureMessage) => {
      try {
        await action();
        return true;
      } catch (error) {
        console.warn(`action failed with failureMessage "${failureMessage}"`, error);
        showToast(failureMessage, { isError: true });
        return false;
      }
    },
    [showToast],
  );
}
