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
    return openDatabaseAsync(CONTENT_DATABASE_NAME);
  },

  async deleteOutdatedContent() {
    getDatabaseDirectory()
      .list()
      .filter(({ name }) => name.startsWith('content-') && !name.startsWith(CONTENT_DATABASE_NAME))
      .forEach((file) => file.delete());
  },

  openUserConnection: () => openDatabaseAsync(USER_DATABASE_NAME),
  openMemoryConnection: () => openDatabaseAsync(':memory:'),
};
