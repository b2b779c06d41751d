import { useState } from 'react';

import { useDataAction } from './useDataAction.js';
import { AlertText } from '../../components/AlertText.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FactTable } from '../../components/FactTable.js';
import { Sheet } from '../../components/Sheet.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { describeMerge } from '../../utils/backup/describeMerge.js';
import { hasDifferentSettings } from '../../utils/backup/portableSettings.js';
import { formatLocalDate, getLocalDate } from '../../utils/calendar/localDate.js';
import { mergeBackup } from '../../utils/database/backupRepository.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { useToast } from '../../utils/hooks/useToast.js';

/** Shows what a validated backup would change, and imports it. changes is the result of previewMerge. */
export function ImportSheet({ backup, changes, onClose }) {
  const { userDatabase, settingsStore } = useRuntime();
  const showToast = useToast();
  const [hasNewSettings] = useState(() =>
    hasDifferentSettings(backup, settingsStore.getState().settings),
  );
  const [shouldApplySettings, setShouldApplySettings] = useState(hasNewSettings);
  const { facts, hasChanges } = describeMerge(changes);
  const hasAnythingNew = hasChanges || hasNewSettings;
  const exportDate = formatLocalDate(getLocalDate(backup.exportedAt), 'D MMMM YYYY');

  const { startAction, isBusy, errorMessage } = useDataAction(async () => {
    await mergeBackup(userDatabase, backup);
    if (shouldApplySettings) {
      await settingsStore.getState().updateSettings(backup.settings);
    }
    showToast('Import complete');
    onClose();
  }, 'The import could not be saved, and nothing has been changed. Check that this phone has free space, then try again.');

  return (
    <Sheet
      title={hasAnythingNew ? 'Import this export?' : 'Nothing new to import'}
      onClose={() => !isBusy && onClose()}
    >
      <AppText color="textSecondary">
        {`Exported on ${exportDate}. Nothing on this phone is removed. Where both have the same item, the newer version is kept.`}
      </AppText>
      <FactTable facts={facts} />
      {hasNewSettings && (
        <SwitchRow
          label="Use its settings too"
          description="Theme, text size, calendar and speech"
          value={shouldApplySettings}
          isDisabled={isBusy}
          onChange={setShouldApplySettings}
        />
      )}
      {errorMessage && <AlertText>{errorMessage}</AlertText>}
      {hasAnythingNew ? (
        <Button
          label="Import"
          isBusy={isBusy}
          isDisabled={!hasChanges && !shouldApplySettings}
          onPress={startAction}
        />
      ) : (
        <Button label="Done" variant="secondary" onPress={onClose} />
      )}
    </Sheet>
  );
}
