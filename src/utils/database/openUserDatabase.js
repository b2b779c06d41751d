import { createUserDatabase } from './createUserDatabase.js';
import { migrateUserDatabase } from './migrateUserDatabase.js';

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_MESSAGE = /malformed|not a database/i;

async function prepareConnection(connection) {
  const { quick_check: checkResult } = await connection.getFirstAsync('PRAGMA quick_check(1)');
  if (checkResult !== 'ok') {
    throw new Error(`user.db is malformed: ${checkResult}`);
  }
  await migrateUserDatabase(connection);
  // Deleted text is overwritten instead of staying readable in free pages.
  await connection.execAsync('PRAGMA secure_delete = ON');
  return createUserDatabase(connection);
}

/** A damaged file is left as it is, and an in-memory database takes its place. Other errors are thrown. */
export async function openUserDatabase(databases) {
  try {
    const userDatabase = await prepareConnection(await databases.openUserConnection());
    return { userDatabase, isUserDatabaseDamaged: false };
  } catch (error) {
    if (!CORRUPTION_MESSAGE.test(error.message)) {
      throw error;
    }
    const userDatabase = await prepareConnection(await databases.openMemoryConnection());
    return { userDatabase, isUserDatabaseDamaged: true };
  }
}
