import { BACKUP_BATCH_SIZE } from '../../../src/constants/backup.js';
import { parseBackup } from '../../../src/utils/backup/parseBackup.js';
import { deleteAllRows, mergeBackup } from '../../../src/utils/database/backupRepository.js';
import { createUserDatabase } from '../../../src/utils/database/createUserDatabase.js';
import { migrateUserDatabase } from '../../../src/utils/database/migrateUserDatabase.js';
import { MIGRATIONS } from '../../../src/utils/database/migrations/index.js';
import { createNoteSession } from '../../../src/utils/journal/createNoteSession.js';
import { createFakeClock } from '../../fakes/clock.js';
import { openConnection } from '../../support/databases.js';
import { injectWriteFailures, silenceWarnings } from '../../support/failures.js';
import {
  buildBackupText,
  buildNote,
  dumpTables,
  openSeededDatabase,
} from '../../support/personalData.js';

silenceWarnings();

function prepareSave(note) {
  return (connection) => {
    const userDatabase = createUserDatabase(connection);
    const session = createNoteSession({ userDatabase, clock: createFakeClock(), note });
    session.schedule({ title: 'Changed', body: 'Every word', tags: ['kept'] });
    return async () => {
      if (!(await session.flush())) {
        throw new Error('session.flush resolved to false');
      }
    };
  };
}

// Every id is new, except that of one note, which is newer.
const BACKUP = parseBackup(
  buildBackupText({
    notes: Array.from({ length: BACKUP_BATCH_SIZE + 2 }, (_, index) =>
      buildNote({ id: `note-${index}` }),
    ),
  }).replace(/"(event|bind-rune|spin|attempt)-1"/g, '"$1-2"'),
);
const NEXT_MIGRATIONS = [
  ...MIGRATIONS,
  "ALTER TABLE note ADD mood TEXT; UPDATE note SET mood = 'calm';",
];

const openSeededConnection = async () => (await openSeededDatabase()).connection;

async function captureState(connection) {
  return {
    ...(await connection.getFirstAsync('PRAGMA user_version')),
    tables: await dumpTables(connection),
  };
}

// prepare(connection) returns the operation, which is called again after it fails.
test.each([
  [
    'the first save of a note',
    openSeededConnection,
    prepareSave(buildNote({ id: 'new', isNew: true })),
  ],
  ['a later save', openSeededConnection, prepareSave(buildNote({ id: 'note-1' }))],
  [
    'an import',
    openSeededConnection,
    (connection) => () => mergeBackup(createUserDatabase(connection), BACKUP),
  ],
  ['an erase', openSeededConnection, (connection) => () => deleteAllRows(connection)],
  [
    'the first migration',
    openConnection,
    (connection) => () => migrateUserDatabase(connection, MIGRATIONS.slice(0, 1)),
  ],
  [
    'a later migration',
    openSeededConnection,
    (connection) => () => migrateUserDatabase(connection, NEXT_MIGRATIONS),
  ],
])(
  'each failed write of %s changes nothing, and a retry completes it',
  async (_name, openInitial, prepare) => {
    const referenceConnection = await openInitial();
    const initialState = await captureState(referenceConnection);
    const recordWrite = jest.fn(() => false);
    injectWriteFailures(referenceConnection, recordWrite);
    await prepare(referenceConnection)();
    const finalState = await captureState(referenceConnection);
    expect(finalState).not.toEqual(initialState);

    for (const [failingIndex] of recordWrite.mock.calls) {
      const connection = await openInitial();
      const runOperation = prepare(connection);
      injectWriteFailures(connection, (writeIndex) => writeIndex === failingIndex);

      await expect(runOperation()).rejects.toThrow();
      expect(await captureState(connection)).toEqual(initialState);
      await runOperation();
      expect(await captureState(connection)).toEqual(finalState);
    }
  },
);
