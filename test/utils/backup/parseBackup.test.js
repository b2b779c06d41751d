import fs from 'node:fs';

import * as fc from 'fast-check';

import { BACKUP_VERSION } from '../../../src/constants/backup.js';
import { BackupError } from '../../../src/utils/backup/BackupError.js';
import { describeBackupError } from '../../../src/utils/backup/describeBackupError.js';
import { parseBackup } from '../../../src/utils/backup/parseBackup.js';
import { BACKUP_TEXT, buildBackupText } from '../../support/personalData.js';

const BACKUP = JSON.parse(BACKUP_TEXT);
const LAYER = BACKUP.bindRunes[0].layers[0];

function captureError(text) {
  try {
    parseBackup(text);
  } catch (error) {
    return error;
  }
  return null;
}

test.each(Array.from({ length: BACKUP_VERSION }, (_, index) => index + 1))(
  'reads the fixture of version %i',
  (version) => {
    const { notes } = parseBackup(fs.readFileSync(`test/fixtures/backup-v${version}.json`, 'utf8'));

    expect(notes.map((note) => note.title)).toEqual(['Winter nights', '']);
  },
);

test.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  ['CRLF', BACKUP_TEXT.replace(/\n/g, '\r\n')],
  ['tabs', JSON.stringify(BACKUP, null, '\t')],
  ['reversed keys', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
])('reads a file with %s the same', (_name, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(BACKUP_TEXT));
});

test('reports every cut after the format line as a truncation', () => {
  const bytes = Buffer.from(BACKUP_TEXT.trim());
  const codes = new Set();
  for (let length = BACKUP_TEXT.indexOf('"version"'); length < bytes.length; length += 1) {
    codes.add(captureError(bytes.toString('utf8', 0, length)).code);
  }
  expect([...codes]).toEqual(['truncated']);
});

test.each([
  ['an empty file', ' \n', /is empty/],
  ['Markdown', '# Journal', /not a Runestead export/],
  ['null', 'null', /not a Runestead export/],
  ['UTF-16', Buffer.from(BACKUP_TEXT, 'utf16le').toString(), /not UTF-8/],
  ['Latin-1', Buffer.from(BACKUP_TEXT, 'latin1').toString(), /not UTF-8/],
  ['a changed encodingCheck', buildBackupText({ encodingCheck: '\ufffd?' }), /not UTF-8/],
  ['a missing section', buildBackupText({ events: undefined }), /“events” part is missing/],
  ['a missing version', buildBackupText({ version: undefined }), /“version” part is missing/],
  ['a null record', buildBackupText({ notes: [BACKUP.notes[0], null] }), /“id” of journal entry 2/],
  [
    'a repeated id',
    buildBackupText({ notes: [BACKUP.notes[0], BACKUP.notes[0]] }),
    /journal entry 2 repeats/,
  ],
])('names the cause for %s', (_name, text, expectedMessage) => {
  expect(describeBackupError(captureError(text))).toMatch(expectedMessage);
});

test.each([
  ['notes', 'title', 'a'.repeat(121)],
  ['notes', 'body', null],
  ['notes', 'tags', ['a', 'a']],
  ['notes', 'origin', { targetType: 'constructor', targetId: 'a', label: 'a' }],
  ['notes', 'createdAt', '2027-02-30T12:00:00.000Z'],
  ['notes', 'updatedAt', '2027-01-10T12:00:00+01:00'],
  ['events', 'startDate', '2027-13-01'],
  ['events', 'startDate', '1500-01-01'],
  ['events', 'time', '24:00'],
  ['events', 'reminderOffsetDays', 8],
  ['bindRunes', 'layers', [LAYER]],
  ['bindRunes', 'layers', [LAYER, LAYER]],
  ['bindRunes', 'layers', [LAYER, { ...LAYER, runeId: 'younger-fe' }]],
  ['bindRunes', 'layers', [LAYER, { runeId: 'elder-isa', isMirrored: 1, offset: 0 }]],
  ['bindRunes', 'layers', [LAYER, { runeId: 'elder-isa', isMirrored: true, offset: null }]],
  ['compassSpins', 'runes', []],
  ['favourites', 'label', ''],
  ['quizAttempts', 'correctCount', 11],
  ['quizAttempts', 'topic', 'sport'],
  ['xpEvents', 'points', -1],
  ['xpEvents', 'reason', 'bonus'],
])('rejects invalid %s.%s (case %#)', (sectionName, fieldName, value) => {
  const text = buildBackupText({
    [sectionName]: [{ ...BACKUP[sectionName][0], [fieldName]: value }],
  });

  expect(captureError(text)).toMatchObject({
    code: 'invalidField',
    details: { sectionName, fieldName },
  });
});

test('throws only a BackupError, whatever JSON a field holds', () => {
  const fieldPaths = Object.entries(BACKUP)
    .filter(([, records]) => Array.isArray(records))
    .flatMap(([sectionName, [record]]) =>
      Object.keys(record).map((fieldName) => [sectionName, fieldName]),
    );

  fc.assert(
    fc.property(
      fc.constantFrom(...fieldPaths),
      fc.jsonValue(),
      ([sectionName, fieldName], value) => {
        const record = { ...BACKUP[sectionName][0], [fieldName]: value };
        const error = captureError(buildBackupText({ [sectionName]: [record] }));
        return error === null || error instanceof BackupError;
      },
    ),
    { numRuns: 1000 },
  );
});
