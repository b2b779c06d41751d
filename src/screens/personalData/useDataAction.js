import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeBackupError } from '../../utils/backup/describeBackupError.js';

/**
 * Returns { run, isBusy, problem }. problem is the message that action resolved to, or that
 * of its error. It stays on screen, since a toast is too brief to read and cannot cover a dialog.
 */
export function useDataAction(action, failureMessage) {
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function run() {
    setIsBusy(true);
    setProblem(null);
    const message = await action().catch((error) => describeBackupError(error, failureMessage));
    if (message) {
      setProblem(message);
      AccessibilityInfo.announceForAccessibility(message);
    }
    setIsBusy(false);
  }

  return { run, isBusy, problem };
}
