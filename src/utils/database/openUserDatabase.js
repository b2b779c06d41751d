import { createUserDatabase } from './createUserDatabase.js';
import { migrateUserDatabase } from './migrateUserDatabase.js';

// SQLite's messages for SQLITE_CORRUPT, SQLITE_NOTADB and a corrupt header.
const CORRUPTION_MESSAGE = /malformed|not a database|unsupported file format/i;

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
    // An open connection would outlive the deletion of a corrupt file.
    if (CORRUPTION_MESSAGE.test(error.message)) {
      await connection.closeAsync();
    }
    throw error;
  }
}

/** A corrupt file is not modified, and an in-memory database replaces it. Other errors are thrown. */
export async function openUserDatabase(databases) {
  try {
    const connection = await prepareUserConnection(await databases.openUserConnection());
    return { userDatabase: createUserDatabase(connection), isUserDatabaseCorrupt: false };
  } catch (error) {
    if (!CORRUPTION_MESSAGE.test(error.message)) {
      throw error;
    }
    const connection = await prepareUserConnection(await databases.openMemoryConnection());
    return { userDatabase: createUserDatabase(connection), isUserDatabaseCorrupt: true };
  }
}

/** True from a start on a damaged file until an erase replaces that file. */
export function isUsingMemoryDatabase({ userDatabase, isUserDatabaseCorrupt }) {
  return isUserDatabaseCorrupt && userDatabase.getResetCount() === 0;
}
