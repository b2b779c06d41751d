import { openContentDatabase } from '../../../src/utils/database/openContentDatabase.js';
import { createFakeDatabases } from '../../fakes/databases.js';
import { getContentDatabase, openConnection } from '../../support/databases.js';

test('copies the content again when the installed file is incomplete', async () => {
  const openContentConnection = async ({ shouldOverwrite }) =>
    shouldOverwrite ? getContentDatabase() : openConnection();

  expect(await openContentDatabase({ ...createFakeDatabases(), openContentConnection })).toBe(
    getContentDatabase(),
  );
});

test('fails when a new copy is still incomplete', async () => {
  const databases = {
    ...createFakeDatabases(),
    openContentConnection: async () => openConnection(),
  };

  await expect(openContentDatabase(databases)).rejects.toThrow('does not have the expected hash');
});

test('opens the content read-only', async () => {
  const database = await openContentDatabase(createFakeDatabases());

  await expect(database.execAsync('DELETE FROM passage')).rejects.toThrow('readonly');
});

test('deletes the content of earlier versions', async () => {
  const deleteOutdatedContent = jest.fn(async () => {});

  await openContentDatabase({ ...createFakeDatabases(), deleteOutdatedContent });

  expect(deleteOutdatedContent).toHaveBeenCalledTimes(1);
});
