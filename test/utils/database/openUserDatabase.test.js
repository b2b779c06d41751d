import {
  migrateUserDatabase,
  NewerSchemaError,
} from '../../../src/utils/database/migrateUserDatabase.js';
import { MIGRATIONS } from '../../../src/utils/database/migrations/index.js';
import { openUserDatabase } from '../../../src/utils/database/openUserDatabase.js';
import { createFakeDatabases } from '../../fakes/databases.js';
import { openConnection, openDatabaseFile } from '../../support/databases.js';
import { dumpTables, openSeededDatabase } from '../../support/personalData.js';

const FIXTURE_PATH = 'test/fixtures/user-v1.db';

const listSchema = (connection) =>
  connection.getAllAsync('SELECT sql FROM sqlite_schema ORDER BY name');

test.each(MIGRATIONS.map((_sql, index) => index + 1))(
  'opens the fixture of version %i with the current schema and every record',
  async (version) => {
    const fixtureConnection = openDatabaseFile(`test/fixtures/user-v${version}.db`);
    const { connection } = await openSeededDatabase();

    const { userDatabase } = await openUserDatabase(createFakeDatabases(fixtureConnection));

    expect(await dumpTables(userDatabase)).toEqual(await dumpTables(connection));
    expect(await listSchema(userDatabase)).toEqual(await listSchema(connection));
  },
);

test('applies only the pending migrations', async () => {
  const connection = openDatabaseFile(FIXTURE_PATH);

  await migrateUserDatabase(connection, [...MIGRATIONS, 'ALTER TABLE note ADD mood TEXT']);

  expect(await connection.getAllAsync('SELECT mood FROM note')).toHaveLength(2);
  expect(await connection.getFirstAsync('PRAGMA user_version')).toEqual({
    user_version: MIGRATIONS.length + 1,
  });
});

test('refuses a newer schema, names both versions and changes no byte', async () => {
  const connection = openDatabaseFile(FIXTURE_PATH);
  await connection.execAsync('PRAGMA user_version = 99');
  const bytes = await connection.serializeAsync();

  const error = await openUserDatabase(createFakeDatabases(connection)).catch((reason) => reason);

  expect(error).toBeInstanceOf(NewerSchemaError);
  expect(error.message).toMatch(new RegExp(`99.*${MIGRATIONS.length}`));
  expect(Buffer.compare(await connection.serializeAsync(), bytes)).toBe(0);
});

test.each([
  ['an overwritten header', (bytes) => bytes.fill(7, 0, 100)],
  ['an overwritten page', (bytes) => bytes.fill(7, bytes.length - 1024)],
  ['a truncated file', (bytes) => bytes.slice(0, bytes.length / 2)],
])('continues in memory on %s', async (_name, corruptBytes) => {
  const connection = openConnection(corruptBytes(globalThis.readDatabaseBytes(FIXTURE_PATH)));

  const { userDatabase, isUserDatabaseCorrupt } = await openUserDatabase(
    createFakeDatabases(connection),
  );

  expect(isUserDatabaseCorrupt).toBe(true);
  expect(await userDatabase.getAllAsync('SELECT * FROM note')).toEqual([]);
});

test('does not treat a full disk as damage', async () => {
  const databases = {
    ...createFakeDatabases(),
    openUserConnection: () => Promise.reject(new Error('database or disk is full')),
  };

  await expect(openUserDatabase(databases)).rejects.toThrow('disk is full');
});
