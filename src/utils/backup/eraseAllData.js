import { deleteAllRows, vacuumDatabase } from '../database/backupRepository.js';
import { isUsingMemoryDatabase, prepareUserConnection } from '../database/openUserDatabase.js';

/**
 * Erases everything but the bundled content. It rejects, with the database unchanged, if the rows cannot
 * be deleted. Otherwise it attempts every other step and resolves to { isComplete }.
 */
export async function eraseAllData(runtime) {
  const { userDatabase, settingsStore, services } = runtime;

  await userDatabase.reset(async (connection) => {
    if (!isUsingMemoryDatabase(runtime)) {
      await deleteAllRows(connection);
      return connection;
    }
    await services.files.deleteUserDatabaseFile();
    return prepareUserConnection(await services.databases.openUserConnection());
  });

  const steps = {
    vacuumDatabase: () => vacuumDatabase(userDatabase),
    cancelReminders: () => services.notifications.cancelAll(),
    dismissReminders: () => services.notifications.dismissAll(),
    deleteTemporaryFiles: () => services.files.deleteTemporaryFiles(),
    // Last, because it returns the app to its introduction.
    resetSettings: () => settingsStore.getState().resetSettings(),
  };
  let isComplete = true;
  for (const [stepName, runStep] of Object.entries(steps)) {
    try {
      await runStep();
    } catch (error) {
      console.warn(`eraseAllData step ${stepName} failed`, error);
      isComplete = false;
    }
  }
  return { isComplete };
}
