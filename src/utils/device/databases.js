import { Directory } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import contentAssetId from '../../../assets/content.db';
import contentManifest from '../../../assets/content.json';

export const USER_DATABASE_NAME = 'user.db';
// expo-sqlite never replaces an existing file, so each content version has its own name.
const CONTENT_DATABASE_NAME = `content-${contentManifest.hash}.db`;

// Android closes a cached connection when any one of its JavaScript wrappers is garbage-collected, and
// App mounts again in the same process after a change of font size or language.
const OPEN_OPTIONS = { useNewConnection: true };

export function getDatabaseDirectory() {
  // expo-sqlite gives a path, and expo-file-system needs a URI.
  return new Directory(`file://${defaultDatabaseDirectory}`);
}

export const databases = {
  contentHash: contentManifest.hash,

  async openContentConnection({ shouldOverwrite }) {
    await importDatabaseFromAssetAsync(CONTENT_DATABASE_NAME, {
      assetId: contentAssetId,
      forceOverwrite: shouldOverwrite,
    });
    return openDatabaseAsync(CONTENT_DATABASE_NAME, OPEN_OPTIONS);
  },

  async deleteOutdatedContent() {
    getDatabaseDirectory()
      .list()
      .filter(({ name }) => name.startsWith('content-') && !name.startsWith(CONTENT_DATABASE_NAME))
      .forEach((file) => file.delete());
  },

  openUserConnection: () => openDatabaseAsync(USER_DATABASE_NAME, OPEN_OPTIONS),
  openMemoryConnection: () => openDatabaseAsync(':memory:', OPEN_OPTIONS),
};
