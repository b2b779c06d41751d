import { createUserDatabase } from './createUserDatabase.js';
import { migrateUserDatabase } from './migrateUserDatabase.js';

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_MESSAGE = /malformed|not a database/i;

/** Checks and migrates the connection, and resolves to it. A damaged one is closed. */
export async function prepareUserConnection(connection) {
  try {
    const { quick_check: checkResult } = await connection.getFirstAsync('PRAGMA quick_check(1)');
    if (checkResult !== 'ok') {
      throw new Error(`user.db is malformed: ${checkResult}`);
    }
    // Deleted text is overwritten instead of staying readable in free pages.
    await connection.execAsync('PRAGMA secure_delete = ON');
    await migrateUserDatabase(connection);
    return connection;
  } catch (error) {
    // expo-sqlite reuses an open connection, which would outlive the deletion of a damaged file.
    if (CORRUPTION_MESSAGE.test(error.message)) {
      await connection.closeAsync();
    }
    throw error;
  }
}

/** A damaged file is left as it is, and an in-memory database takes its place. Other errors are thrown. */
export async function openUserDatabase(databases) {
  try {
    const connection = await prepareUserConnection(await databases.openUserConnection());
    return { userDatabase: createUserDatabase(connection), isUserDatabaseDamaged: false };
  } catch (error) {
    if (!CORRUPTION_MESSAGE.test(error.message)) {
      throw error;
    }
    const connection = await prepareUserConnection(await databases.openMemoryConnection());
    return { userDatabase: createUserDatabase(connection), isUserDatabaseDamaged: true };
  }
}

/** True from a start on a damaged file until an erase replaces that file. */
export function isUsingMemoryDatabase({ userDatabase, isUserDatabaseDamaged }) {
  return isUserDatabaseDamaged && userDatabase.getResetCount() === 0;
}
