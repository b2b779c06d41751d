import { useDataAction } from './useDataAction.js';
import { buildBackupFile } from '../../utils/backup/buildBackupFile.js';
import { buildMarkdownFile } from '../../utils/backup/buildMarkdownFile.js';
import { hasNotes } from '../../utils/database/noteRepository.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { formatCount } from '../../utils/text/formatCount.js';

const FAILURE_MESSAGE =
  'The file could not be exported. Check that this phone has free space, then try again.';

export function useBackupExport() {
  const { userDatabase, settingsStore, services } = useRuntime();
  return useDataAction(async () => {
    const file = await buildBackupFile({
      userDatabase,
      settings: settingsStore.getState().settings,
      currentTime: services.clock.getCurrentTime(),
    });
    await services.files.shareTextFile(file);
    return file.omittedCount > 0
      ? `The export is missing ${formatCount(file.omittedCount, 'damaged record')}. Everything else is in it.`
      : null;
  }, FAILURE_MESSAGE);
}

export function useMarkdownExport() {
  const { userDatabase, services } = useRuntime();
  return useDataAction(async () => {
    if (!(await hasNotes(userDatabase))) {
      return 'Your journal has no entries to export yet.';
    }
    const currentTime = services.clock.getCurrentTime();
    await services.files.shareTextFile(await buildMarkdownFile({ userDatabase, currentTime }));
    return null;
  }, FAILURE_MESSAGE);
}

export function useCorruptFileExport() {
  const { files } = useRuntime().services;
  return useDataAction(files.shareUserDatabaseFile, FAILURE_MESSAGE);
}
