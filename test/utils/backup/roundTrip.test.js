import * as fc from 'fast-check';

import { BACKUP_BATCH_SIZE } from '../../../src/constants/backup.js';
import { MAX_EVENT_NOTE_LENGTH, MAX_EVENT_TITLE_LENGTH } from '../../../src/constants/calendar.js';
import { ELDER_FUTHARK } from '../../../src/constants/elderFuthark.js';
import { BACKUP_SECTIONS } from '../../../src/utils/backup/backupSections.js';
import { buildBackupFile } from '../../../src/utils/backup/buildBackupFile.js';
import { buildMarkdownFile } from '../../../src/utils/backup/buildMarkdownFile.js';
import { eraseAllData } from '../../../src/utils/backup/eraseAllData.js';
import { parseBackup } from '../../../src/utils/backup/parseBackup.js';
import { createRuntime } from '../../../src/utils/createRuntime.js';
import { mergeBackup, previewMerge } from '../../../src/utils/database/backupRepository.js';
import { saveBindRune } from '../../../src/utils/database/bindRuneRepository.js';
import { addFavourite } from '../../../src/utils/database/favouriteRepository.js';
import { getNote, insertNote, updateNote } from '../../../src/utils/database/noteRepository.js';
import { saveUserEvent } from '../../../src/utils/database/userEventRepository.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { createFakeDatabases } from '../../fakes/databases.js';
import { silenceWarnings } from '../../support/failures.js';
import {
  BACKUP_TEXT,
  buildBackupText,
  buildNote,
  dumpTables,
  openSeededDatabase,
} from '../../support/personalData.js';

const BACKUP = JSON.parse(BACKUP_TEXT);
const CURRENT_TIME = new Date(BACKUP.exportedAt);
const FRAGMENTS = [
  'ᚠᚢᚦ',
  '᚛ᚐ\u1680᚜',
  '👩‍👩‍👧',
  '"',
  "'",
  '\\',
  '\r\n',
  '\u2028',
  '\ufffd',
  "'); DROP TABLE note; --",
  '?1',
  'null',
  '007',
];

const buildTextArbitrary = (maxLength) =>
  fc
    .string({
      minLength: 1,
      unit: fc.oneof(
        fc.constantFrom(...FRAGMENTS),
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
      ),
    })
    .filter((text) => text.length <= maxLength);
const arbitraryTime = fc.date({
  min: new Date('1970-01-01'),
  max: new Date('2100-01-01'),
  noInvalidDate: true,
});
const arbitraryItem = fc.record({
  title: buildTextArbitrary(MAX_EVENT_TITLE_LENGTH),
  body: buildTextArbitrary(MAX_EVENT_NOTE_LENGTH),
  tags: fc.uniqueArray(buildTextArbitrary(30), { maxLength: 4 }),
  runes: fc.shuffledSubarray(ELDER_FUTHARK, { minLength: 2, maxLength: 5 }),
  isFlagSet: fc.boolean(),
  time: arbitraryTime,
});

/** Stores a note, an event, a bind rune and a favourite through their own repositories. */
async function storeItem(userDatabase, id, { title, body, tags, runes, isFlagSet, time }) {
  const createdAt = time.toISOString();
  const target = { targetType: 'bindRune', targetId: id, label: title };
  const note = { id, title, body, tags, origin: isFlagSet ? target : null, createdAt };
  const event = {
    ...BACKUP.events[0],
    id,
    title,
    description: body,
    repeatsYearly: isFlagSet,
    time: isFlagSet ? '07:30' : null,
  };
  const layers = runes.map((rune, offset) => ({ runeId: rune.id, isMirrored: isFlagSet, offset }));
  await userDatabase.write((transaction) => insertNote(transaction, note, time));
  await saveUserEvent(userDatabase, event, time);
  await saveBindRune(userDatabase, { id, name: title, layers }, time);
  await addFavourite(userDatabase, { ...target, createdAt });
}

async function createSeededRuntime(backupText) {
  const { connection } = await openSeededDatabase(backupText);
  return createRuntime(createFakeServices({ databases: createFakeDatabases(connection) }));
}

function exportData(userDatabase, options) {
  return buildBackupFile({
    userDatabase,
    settings: BACKUP.settings,
    currentTime: CURRENT_TIME,
    ...options,
  });
}

test('export, erase and import restore any data exactly', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(arbitraryItem, { maxLength: 5 }), async (items) => {
      const runtime = await createSeededRuntime();
      const { userDatabase } = runtime;
      for (const [index, item] of items.entries()) {
        await storeItem(userDatabase, `item-${index}`, item);
      }
      const tables = await dumpTables(userDatabase);

      const { text } = await exportData(userDatabase);
      await eraseAllData(runtime);
      await mergeBackup(userDatabase, parseBackup(Buffer.from(text).toString()));

      expect(await dumpTables(userDatabase)).toEqual(tables);
    }),
  );
});

describe('export', () => {
  test('writes the fixture of the current version byte for byte', async () => {
    const { userDatabase } = await openSeededDatabase();

    expect((await exportData(userDatabase)).text).toBe(BACKUP_TEXT);
  });

  test('covers every table but the astro_date cache', async () => {
    const { connection } = await openSeededDatabase();
    const exportedTables = Object.values(BACKUP_SECTIONS).map((section) => section.table);

    expect([...exportedTables, 'astro_date'].sort()).toEqual(
      Object.keys(await dumpTables(connection)).sort(),
    );
  });

  test('keeps every record across batches', async () => {
    const notes = Array.from({ length: BACKUP_BATCH_SIZE * 2 + 1 }, (_, index) =>
      buildNote({ id: `${index}` }),
    );
    const { userDatabase } = await openSeededDatabase(buildBackupText({ notes }));

    expect(parseBackup((await exportData(userDatabase)).text).notes).toEqual(notes);
  });

  test('leaves out and counts a record that an import would refuse', async () => {
    const { connection, userDatabase } = await openSeededDatabase();
    await connection.execAsync("UPDATE note SET tags = '[' WHERE id = 'note-1'");

    const { text, omittedCount } = await exportData(userDatabase);

    expect(omittedCount).toBe(1);
    expect(parseBackup(text).notes).toEqual([BACKUP.notes[1]]);
  });

  test('refuses to write one byte more than an import accepts', async () => {
    const { userDatabase } = await openSeededDatabase();

    await expect(
      exportData(userDatabase, { maxBytes: Buffer.byteLength(BACKUP_TEXT) - 1 }),
    ).rejects.toMatchObject({
      code: 'exportTooLarge',
    });
  });

  test('writes the journal as Markdown, oldest note first', async () => {
    const { userDatabase } = await openSeededDatabase(
      buildBackupText({ notes: [...BACKUP.notes].reverse() }),
    );

    const { text } = await buildMarkdownFile({ userDatabase, currentTime: CURRENT_TIME });

    expect(text.split('\n\n')).toEqual([
      '# Journal',
      '## Winter nights',
      expect.stringMatching(/^\*Saturday 24 October 2026 · Waxing gibbous · \w+\*$/),
      'Tags: blót, ᚠᚢᚦ',
      'Þórr’s toast 🔥  \n"Skál"; DROP TABLE note; --',
      '## Hávamál 77',
      '*Thursday 7 January 2027 · New moon · Berkano*',
      'Written about: Hávamál 77',
      'A good name lasts.\n',
    ]);
  });
});

describe('merge', () => {
  test('changes nothing the second time', async () => {
    const { userDatabase } = await openSeededDatabase();
    const tables = await dumpTables(userDatabase);

    await mergeBackup(userDatabase, parseBackup(BACKUP_TEXT));

    expect(await dumpTables(userDatabase)).toEqual(tables);
  });

  test.each([
    ['later', '2027-03-01'],
    ['after the clock was set back', '2020-01-01'],
  ])('keeps a local note that was edited %s', async (_name, editDate) => {
    const { connection, userDatabase } = await openSeededDatabase();
    await updateNote(connection, { ...BACKUP.notes[0], body: 'Local edit' }, new Date(editDate));

    await mergeBackup(userDatabase, parseBackup(BACKUP_TEXT));

    expect(await getNote(userDatabase, 'note-1')).toMatchObject({ body: 'Local edit' });
  });

  test('previews and applies a newer note, an unchanged one and a new one', async () => {
    const { userDatabase } = await openSeededDatabase();
    const newerNote = { ...BACKUP.notes[0], body: 'Newer', updatedAt: '2027-03-01T00:00:00.000Z' };
    const backup = parseBackup(
      buildBackupText({ notes: [newerNote, BACKUP.notes[1], buildNote({})] }),
    );

    const [noteChanges] = await previewMerge(userDatabase, backup);
    await mergeBackup(userDatabase, backup);

    expect(noteChanges).toEqual({
      sectionName: 'notes',
      addedCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
    });
    expect(await getNote(userDatabase, 'note-1')).toMatchObject({ body: 'Newer' });
  });
});

describe('erase', () => {
  silenceWarnings();

  test('leaves no row, and no erased text in the file’s bytes', async () => {
    const notes = [buildNote({ title: 'secret', tags: ['secret'], body: 'secret '.repeat(5000) })];
    const runtime = await createSeededRuntime(buildBackupText({ notes }));
    const { userConnection } = runtime.services.databases;
    const readFile = async () =>
      Buffer.from(await userConnection.serializeAsync()).toString('latin1');
    expect(await readFile()).toMatch(/secret/);

    await eraseAllData(runtime);

    expect(await readFile()).not.toMatch(/secret|Midwinter supper|Safe journey/);
    expect(Object.values(await dumpTables(userConnection)).flat()).toEqual([]);
  });

  test('removes delivered reminders, which show the titles of events', async () => {
    const runtime = await createSeededRuntime();

    await eraseAllData(runtime);

    expect(runtime.services.notifications.dismissAll).toHaveBeenCalled();
  });

  test('attempts the remaining steps after one fails, and says that it is incomplete', async () => {
    const runtime = await createSeededRuntime();
    const { notifications, files } = runtime.services;
    notifications.cancelAll.mockRejectedValueOnce(new Error('notifications are unavailable'));

    expect(await eraseAllData(runtime)).toEqual({ isComplete: false });
    expect(files.deleteTemporaryFiles).toHaveBeenCalled();
    expect(runtime.settingsStore.getState().settings.hasSeenIntroduction).toBe(false);
  });
});
