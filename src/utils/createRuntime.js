import { createStore } from 'zustand';

import { SPEECH_UNAVAILABLE_MESSAGE } from '../constants/speech.js';
import { loadEmblemPaths } from './database/assetRepository.js';
import { openContentDatabase } from './database/openContentDatabase.js';
import { openUserDatabase } from './database/openUserDatabase.js';
import { createSpeechStore } from './stores/createSpeechStore.js';
import { createToastStore } from './stores/createToastStore.js';
import { loadSettingsStore } from './stores/loadSettingsStore.js';
import { loadXpStore } from './stores/loadXpStore.js';

/** Opens the databases and creates the stores that one run of the app shares. */
export async function createRuntime(services) {
  const toastStore = createToastStore();
  const showError = (message) => toastStore.getState().showToast(message, { isError: true });

  const contentDatabase = await openContentDatabase(services.databases);
  const { userDatabase, isUserDatabaseCorrupt } = await openUserDatabase(services.databases);
  const [emblemPaths, xpStore, settingsStore] = await Promise.all([
    loadEmblemPaths(contentDatabase),
    loadXpStore(userDatabase),
    loadSettingsStore({
      storage: services.settingsStorage,
      onWriteError: () =>
        showError('This setting could not be saved, so it will last only until you close the app.'),
    }),
  ]);
  const speechStore = createSpeechStore({
    speech: services.speech,
    getRate: () => settingsStore.getState().settings.speechRate,
    onUnavailable: () => showError(SPEECH_UNAVAILABLE_MESSAGE),
  });

  return {
    services,
    contentDatabase,
    userDatabase,
    isUserDatabaseCorrupt,
    emblemPaths,
    // The notification permission, which is null until ReminderCoordinator has read it.
    permissionStore: createStore(() => ({ permission: null })),
    settingsStore,
    speechStore,
    toastStore,
    xpStore,
  };
}
