import { Dialog } from '../../components/Dialog.js';
import { eraseAllData } from '../../utils/backup/eraseAllData.js';
import { useIsUsingMemoryDatabase } from '../../utils/hooks/useIsUsingMemoryDatabase.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { useToast } from '../../utils/hooks/useToast.js';
import { useDataAction } from './useDataAction.js';
import { useBackupExport, useDamagedFileExport } from './useExports.js';

const MESSAGE =
  'Your journal, events, bind runes, favourites, progress, reminders and settings will be removed from this phone. This cannot be undone.';
const DAMAGED_FILE_MESSAGE =
  'The damaged file will be removed from this phone, with everything in it, and so will your settings and reminders. This cannot be undone.';

export function EraseDialog({ onClose }) {
  const runtime = useRuntime();
  const showToast = useToast();
  const isUsingMemoryDatabase = useIsUsingMemoryDatabase();
  const backupExport = useBackupExport();
  const damagedFileExport = useDamagedFileExport();
  const exportAction = isUsingMemoryDatabase ? damagedFileExport : backupExport;

  const eraseAction = useDataAction(async () => {
    const { isComplete } = await eraseAllData(runtime);
    onClose();
    if (isComplete) {
      showToast('All your data has been erased');
    } else {
      showToast(
        'Your records are erased, but some settings, reminders or temporary files remain. Erase again to finish.',
        {
          isError: true,
        },
      );
    }
  }, 'Your data could not be erased. Please try again.');

  return (
    <Dialog
      title="Erase all your data?"
      message={[
        isUsingMemoryDatabase ? DAMAGED_FILE_MESSAGE : MESSAGE,
        eraseAction.problem ?? exportAction.problem,
      ]
        .filter(Boolean)
        .join('\n\n')}
      actions={[
        {
          label: 'Export first',
          variant: 'secondary',
          icon: 'share-outline',
          isBusy: exportAction.isBusy,
          isDisabled: eraseAction.isBusy,
          onPress: exportAction.run,
        },
        {
          label: 'Erase everything',
          variant: 'danger',
          isBusy: eraseAction.isBusy,
          isDisabled: exportAction.isBusy,
          onPress: eraseAction.run,
        },
      ]}
      onClose={() => !eraseAction.isBusy && onClose()}
    />
  );
}
