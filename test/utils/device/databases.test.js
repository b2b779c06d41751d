import { Directory } from 'expo-file-system';
import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { databases } from '../../../src/utils/device/databases.js';

jest.mock('expo-file-system', () => ({ Directory: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));

const CONTENT_NAME = `content-${databases.contentHash}.db`;

test('installs and opens the content under a name that has its hash', async () => {
  await databases.openContentConnection({ shouldOverwrite: false });

  expect(importDatabaseFromAssetAsync).toHaveBeenCalledWith(
    CONTENT_NAME,
    expect.objectContaining({ forceOverwrite: false }),
  );
  expect(openDatabaseAsync).toHaveBeenCalledWith(CONTENT_NAME, { useNewConnection: true });
});

test('deletes earlier content and keeps the user’s files', async () => {
  const deletedNames = [];
  const files = ['content-old.db', CONTENT_NAME, 'user.db', 'user.db-journal'].map((name) => ({
    name,
    delete: () => deletedNames.push(name),
  }));
  Directory.mockImplementation(() => ({ list: () => files }));

  await databases.deleteOutdatedContent();

  expect(deletedNames).toEqual(['content-old.db']);
});
