import { Button } from '../../components/Button.js';
import { ActionCard } from './ActionCard.js';
import { useBackupExport, useMarkdownExport } from './useExports.js';

export function ExportCard() {
  const backupExport = useBackupExport();
  const markdownExport = useMarkdownExport();
  return (
    <ActionCard
      icon="share-outline"
      color="accent"
      title="Keep a copy"
      description="One file holds your journal, events, favourites, progress and settings. Anyone who has it can read it."
      problem={backupExport.problem ?? markdownExport.problem}
    >
      <Button
        label="Export all data"
        isBusy={backupExport.isBusy}
        isDisabled={markdownExport.isBusy}
        onPress={backupExport.run}
      />
      <Button
        label="Export journal as Markdown"
        variant="secondary"
        isBusy={markdownExport.isBusy}
        isDisabled={backupExport.isBusy}
        onPress={markdownExport.run}
      />
    </ActionCard>
  );
}
