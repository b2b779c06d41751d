import { MIGRATIONS } from './migrations/index.js';

export class NewerSchemaError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(
      `user.db has schema version ${storedVersion}, but the highest supported version is ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}

/** Applies each pending migration in its own transaction. A newer schema is refused before any write. */
export async function migrateUserDatabase(connection, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion < 0) {
    throw new Error(`user.db is malformed: user_version is ${storedVersion}`);
  }
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
