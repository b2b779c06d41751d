import { openSqliteConnection } from '../../scripts/openSqliteConnection.js';
import { createUserDatabase } from '../../src/utils/database/createUserDatabase.js';
import { migrateUserDatabase } from '../../src/utils/database/migrateUserDatabase.js';

// test/environment.cjs defines these.
const { sqlite3, readDatabaseBytes } = globalThis;

let contentConnection;

export function openConnection(bytes) {
  return openSqliteConnection(sqlite3, bytes);
}

export function openDatabaseFile(filePath) {
  return openConnection(readDatabaseBytes(filePath));
}

/** The real built content, opened once per test file. */
export function getContentDatabase() {
  contentConnection ??= openDatabaseFile('assets/content.db');
  return contentConnection;
}

export async function openEmptyUserDatabase(connection = openConnection()) {
  await migrateUserDatabase(connection);
  return createUserDatabase(connection);
}
