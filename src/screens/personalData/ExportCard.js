import { ActionCard } from './ActionCard.js';
import { useBackupExport, useMarkdownExport } from './useExports.js';
import { Button } from '../../components/Button.js';

export function ExportCard() {
  const backupExport = useBackupExport();
  const markdownExport = useMarkdownExport();
  return (
    <ActionCard
      icon="share-outline"
      color="accent"
      title="Keep a copy"
      description="One file holds your journal, events, favourites, progress and settings. Anyone who has it can read it."
      errorMessage={backupExport.errorMessage ?? markdownExport.errorMessage}
    >
      <Button
        label="Export all data"
        isBusy={backupExport.isBusy}
        isDisabled={markdownExport.isBusy}
        onPress={backupExport.startAction}
      />
      <Button
        label="Export journal as Markdown"
        variant="secondary"
        isBusy={markdownExport.isBusy}
        isDisabled={backupExport.isBusy}
        onPress={markdownExport.startAction}
      />
    </ActionCard>
  );
}
