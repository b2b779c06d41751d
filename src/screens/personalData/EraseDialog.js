import { useDataAction } from './useDataAction.js';
import { useBackupExport, useCorruptFileExport } from './useExports.js';
import { Dialog } from '../../components/Dialog.js';
import { eraseAllData } from '../../utils/backup/eraseAllData.js';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement.js';
import { useIsUsingMemoryDatabase } from '../../utils/hooks/useIsUsingMemoryDatabase.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { useToast } from '../../utils/hooks/useToast.js';

const MESSAGE =
  'Your journal, events, bind runes, favourites, progress, reminders and settings will be removed from this phone. This cannot be undone.';
const CORRUPT_FILE_MESSAGE =
  'The damaged file will be removed from this phone, with everything in it. So will your settings, your reminders and anything you have written since opening the app. This cannot be undone.';

export function EraseDialog({ onClose }) {
  const runtime = useRuntime();
  const showToast = useToast();
  const isUsingMemoryDatabase = useIsUsingMemoryDatabase();
  const backupExport = useBackupExport();
  const corruptFileExport = useCorruptFileExport();
  const exportActions = isUsingMemoryDatabase
    ? [
        { label: 'Export damaged file', ...corruptFileExport },
        { label: 'Export new entries', ...backupExport },
      ]
    : [{ label: 'Export first', ...backupExport }];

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

  const errorMessage = [eraseAction, ...exportActions].find(
    (action) => action.errorMessage,
  )?.errorMessage;
  useAnnouncement(errorMessage);

  return (
    <Dialog
      title="Erase all your data?"
      message={[isUsingMemoryDatabase ? CORRUPT_FILE_MESSAGE : MESSAGE, errorMessage]
        .filter(Boolean)
        .join('\n\n')}
      actions={[
        ...exportActions.map((action) => ({
          label: action.label,
          variant: 'secondary',
          icon: 'share-outline',
          isBusy: action.isBusy,
          isDisabled: eraseAction.isBusy,
          onPress: action.startAction,
        })),
        {
          label: 'Erase everything',
          variant: 'danger',
          isBusy: eraseAction.isBusy,
          isDisabled: exportActions.some((action) => action.isBusy),
          onPress: eraseAction.startAction,
        },
      ]}
      onClose={() => !eraseAction.isBusy && onClose()}
    />
  );
}
