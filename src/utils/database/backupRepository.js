// Table and column names come from BACKUP_SECTIONS and the schema, never from a file.
import { BACKUP_BATCH_SIZE } from '../../constants/backup.js';
import { BACKUP_SECTIONS, getRecordKey } from '../backup/backupSections.js';

function getColumnName(fieldName) {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function buildSelectList(fieldNames) {
  return fieldNames.map((name) => `${getColumnName(name)} AS ${name}`).join(', ');
}

function convertFields(fields, source, direction) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, type]) => [name, type[direction](source[name])]),
  );
}

/** Calls onBatch(records) until the section's table is read, in insertion order. */
export async function readRecordBatches(connection, { table, fields }, onBatch) {
  const sql = `SELECT rowid, ${buildSelectList(Object.keys(fields))} FROM ${table}
               WHERE rowid > ? ORDER BY rowid LIMIT ${BACKUP_BATCH_SIZE}`;
  let rows = await connection.getAllAsync(sql, [0]);
  while (rows.length > 0) {
    onBatch(rows.map((row) => convertFields(fields, row, 'decode')));
    rows = await connection.getAllAsync(sql, [rows[rows.length - 1].rowid]);
  }
}

/** Returns { addedRecords, updatedRecords }: those not stored yet, and those newer than the stored ones. */
async function selectChanges(connection, section, records) {
  const { table, keyFields, fields } = section;
  const storedRows = await connection.getAllAsync(
    `SELECT ${buildSelectList(fields.updatedAt ? [...keyFields, 'updatedAt'] : keyFields)} FROM ${table}`,
  );
  const rowsByKey = new Map(storedRows.map((row) => [getRecordKey(section, row), row]));
  const findStoredRow = (record) => rowsByKey.get(getRecordKey(section, record));
  return {
    addedRecords: records.filter((record) => !findStoredRow(record)),
    updatedRecords: fields.updatedAt
      ? records.filter((record) => record.updatedAt > findStoredRow(record)?.updatedAt)
      : [],
  };
}

async function writeRecords(transaction, { table, fields, getDerivedFields }, records) {
  for (let startIndex = 0; startIndex < records.length; startIndex += BACKUP_BATCH_SIZE) {
    const rows = records.slice(startIndex, startIndex + BACKUP_BATCH_SIZE).map((record) => ({
      ...convertFields(fields, record, 'encode'),
      ...getDerivedFields?.(record),
    }));
    const columnNames = Object.keys(rows[0]).map(getColumnName);
    const placeholders = `(${columnNames.map(() => '?').join(', ')})`;
    await transaction.runAsync(
      `REPLACE INTO ${table} (${columnNames.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}`,
      rows.flatMap((row) => Object.values(row)),
    );
  }
}

/** Lists { sectionName, addedCount, updatedCount, unchangedCount } for what mergeBackup would do. */
export function previewMerge(userDatabase, backup) {
  return Promise.all(
    Object.entries(BACKUP_SECTIONS).map(async ([sectionName, section]) => {
      const records = backup[sectionName];
      const { addedRecords, updatedRecords } = await selectChanges(userDatabase, section, records);
      return {
        sectionName,
        addedCount: addedRecords.length,
        updatedCount: updatedRecords.length,
        unchangedCount: records.length - addedRecords.length - updatedRecords.length,
      };
    }),
  );
}

/** Writes the backup's new and newer records in one transaction. backup is a result of parseBackup. */
export function mergeBackup(userDatabase, backup) {
  return userDatabase.write(async (transaction) => {
    for (const [sectionName, section] of Object.entries(BACKUP_SECTIONS)) {
      const changes = await selectChanges(transaction, section, backup[sectionName]);
      await writeRecords(transaction, section, [
        ...changes.addedRecords,
        ...changes.updatedRecords,
      ]);
    }
  });
}

/** Resolves to an object of record counts by section name. */
export function countRecords(userDatabase) {
  const counts = Object.entries(BACKUP_SECTIONS).map(
    ([sectionName, { table }]) => `(SELECT count(*) FROM ${table}) AS ${sectionName}`,
  );
  return userDatabase.getFirstAsync(`SELECT ${counts.join(', ')}`);
}

/** Empties every table, including those that a backup leaves out. */
export async function deleteAllRows(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  await connection.withTransactionAsync(() =>
    connection.execAsync(tables.map(({ name }) => `DELETE FROM ${name};`).join('\n')),
  );
}

/** Rewrites the file without its free pages. */
export function vacuumDatabase(userDatabase) {
  return userDatabase.runExclusively((connection) => connection.execAsync('VACUUM'));
}
