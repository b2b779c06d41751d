import fs from 'node:fs';

import { openConnection, openEmptyUserDatabase } from './databases.js';
import { parseBackup } from '../../src/utils/backup/parseBackup.js';
import { mergeBackup } from '../../src/utils/database/backupRepository.js';
import { createFakeDatabases } from '../fakes/databases.js';

export const BACKUP_TEXT = fs.readFileSync('test/fixtures/backup-v1.json', 'utf8');

export function buildNote(fields) {
  const createdAt = fields.createdAt ?? '2027-01-10T12:00:00.000Z';
  return {
    id: 'note',
    title: '',
    tags: [],
    origin: null,
    createdAt,
    updatedAt: createdAt,
    body: '',
    ...fields,
  };
}

/** The fixture backup, with the given sections replaced. */
export function buildBackupText(sections) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...sections });
}

/** Resolves to { connection, userDatabase }, holding the records of backupText. */
export async function openSeededDatabase(backupText = BACKUP_TEXT) {
  const connection = openConnection();
  const userDatabase = await openEmptyUserDatabase(connection);
  await mergeBackup(userDatabase, parseBackup(backupText));
  return { connection, userDatabase };
}

/** The databases service for renderApp. Each note needs only the fields that the test is about. */
export async function createDatabasesWithNotes(notes) {
  const fullNotes = notes.map((note, index) => buildNote({ id: `note-${index}`, ...note }));
  const { connection } = await openSeededDatabase(buildBackupText({ notes: fullNotes }));
  return createFakeDatabases(connection);
}

/** Resolves to every row of every table, by table name. */
export async function dumpTables(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return rowsByTable;
}
