import { useState } from 'react';

import { ActionCard } from './ActionCard.js';
import { ImportSheet } from './ImportSheet.js';
import { useDataAction } from './useDataAction.js';
import { Button } from '../../components/Button.js';
import { MAX_BACKUP_MEGABYTES } from '../../constants/backup.js';
import { readBackupFile } from '../../utils/backup/readBackupFile.js';
import { previewMerge } from '../../utils/database/backupRepository.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';

export function ImportCard() {
  const { userDatabase, services } = useRuntime();
  const [preview, setPreview] = useState(null);
  const { startAction, isBusy, errorMessage } = useDataAction(async () => {
    const file = await services.files.pickTextFile();
    if (file) {
      const backup = await readBackupFile(file);
      setPreview({ backup, changes: await previewMerge(userDatabase, backup) });
    }
  }, 'This file could not be read as text. Choose the .json file made by “Export all data”.');

  return (
    <ActionCard
      icon="download-outline"
      color="norse"
      title="Bring it back"
      description={`Add an export of up to ${MAX_BACKUP_MEGABYTES} MB to what is here. You will see what it adds first.`}
      errorMessage={errorMessage && `${errorMessage} Nothing has been changed.`}
    >
      <Button
        label="Import from a file"
        variant="secondary"
        isBusy={isBusy}
        onPress={startAction}
      />
      {preview && <ImportSheet {...preview} onClose={() => setPreview(null)} />}
    </ActionCard>
  );
}
