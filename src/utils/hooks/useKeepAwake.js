import { useEffect, useId } from 'react';

import { useServices } from './useRuntime.js';

/** Keeps the screen on while isEnabled. Each caller has its own tag, so callers do not release each other's. */
export function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices();
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.activate(tag).catch((error) => console.warn('keepAwake.activate failed', error));
    return () => {
      keepAwake
        .deactivate(tag)
        .catch((error) => console.warn('keepAwake.deactivate failed', error));
    };
  }, [isEnabled, keepAwake, tag]);
}
