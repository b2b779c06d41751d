import { createStore } from 'zustand/vanilla';

import { AUTOSAVE_DELAY_MS } from '../../constants/journal.js';
import { createOperationQueue } from '../createOperationQueue.js';

/**
 * An ordered queue that passes the latest value to writeValue. statusStore holds "idle", "saving",
 * "saved" or "failed". A value stays pending until a write of it succeeds.
 */
export function createAutosave(writeValue, initialStatus) {
  const statusStore = createStore(() => initialStatus);
  const enqueueOperation = createOperationQueue();
  let pendingValue = null;
  let timeoutId = null;

  async function writePendingValue() {
    const value = pendingValue;
    if (value === null) {
      return true;
    }
    try {
      await writeValue(value);
    } catch (error) {
      console.warn('writeValue failed; the value stays pending', error);
      statusStore.setState('failed');
      return false;
    }
    if (pendingValue === value) {
      pendingValue = null;
    }
    statusStore.setState(pendingValue === null ? 'saved' : 'saving');
    return true;
  }

  /** Resolves to whether every value scheduled before the call is stored. */
  function flush() {
    clearTimeout(timeoutId);
    timeoutId = null;
    return enqueueOperation(writePendingValue);
  }

  return {
    statusStore,
    flush,
    enqueueOperation,
    hasPendingValue: () => pendingValue !== null,

    schedule(value) {
      pendingValue = value;
      // The timeout is not restarted, so continuous typing cannot postpone the write.
      timeoutId ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
      if (statusStore.getState() !== 'failed') {
        statusStore.setState('saving');
      }
    },

    discardPendingValue() {
      pendingValue = null;
    },
  };
}
