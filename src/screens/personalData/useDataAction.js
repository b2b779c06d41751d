import { useState } from 'react';

import { describeBackupError } from '../../utils/backup/describeBackupError.js';

/**
 * Returns { startAction, isBusy, errorMessage }. errorMessage is the message that action resolved to, or that
 * of its error. It stays on screen, since a toast is too brief to read and cannot cover a dialog.
 */
export function useDataAction(action, failureMessage) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function startAction() {
    setIsBusy(true);
    setErrorMessage(null);
    const message = await action().catch((error) => describeBackupError(error, failureMessage));
    setErrorMessage(message || null);
    setIsBusy(false);
  }

  return { startAction, isBusy, errorMessage };
}
