import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { getChapter } from '../../src/utils/database/textRepository.js';
import { openDatabaseFile } from '../support/databases.js';

const FILLER = 'word '.repeat(60).trim();
const POEM_PATH = 'texts/songs/01-song.txt';
const POEM =
  '# Song\n\n[1]\nVáli rode\nto Váli’s hall.\n\n[note]\nA note.\n\n[prose]\nThen he spoke.\n\n[speaker]\nVáli said:\n\n[2]\nFarewell.\n';
const WORK = `method: Translated.
texts:
  - { file: 01-song.txt, title: Song, englishTitle: A Song, emblem: lyre, stanzaCount: 2,
      introduction: ${FILLER}, edition: An edition., verification: Checked., textNote: Whole. }
`;

function formatEntry({ id = 'vali', emblem = 'raven', body = FILLER, extraField = '' } = {}) {
  return `- { id: ${id}, type: god, category: aesir, tradition: norse, provenance: attested, title: Váli, emblem: ${emblem}, summary: A god, source: Song, body: "${body}", ${extraField} }\n`;
}

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'content-'));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function buildContent(files) {
  const allFiles = { 'texts/songs/work.yaml': WORK, [POEM_PATH]: POEM, ...files };
  for (const [filePath, text] of Object.entries(allFiles)) {
    fs.mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    fs.writeFileSync(path.join(directory, filePath), text);
  }
  return spawnSync(process.execPath, ['scripts/buildContent.js', directory, directory], {
    encoding: 'utf8',
  });
}

async function buildPassages(files) {
  buildContent(files);
  const database = openDatabaseFile(path.join(directory, 'content.db'));
  return (await getChapter(database, { chapterId: 'songs/song/chapter-1' })).passages;
}

test('derives passage ids from stanza numbers', async () => {
  const passages = await buildPassages();

  expect(passages.map((passage) => passage.id)).toEqual([
    'songs/song/1',
    'songs/song/1/1',
    'songs/song/2',
  ]);
});

test('attaches a note to the passage before it and a speaker to the one after it', async () => {
  expect(await buildPassages()).toMatchObject([
    { note: 'A note.' },
    { note: null, speaker: null },
    { speaker: 'Váli said:' },
  ]);
});

test('reads a file with a byte order mark, CRLF and decomposed accents as the clean file', async () => {
  const savedOnWindows = `\uFEFF${POEM.normalize('NFD').replaceAll('\n', '\r\n')}`;

  expect(await buildPassages({ [POEM_PATH]: savedOnWindows })).toEqual(await buildPassages());
});

test('links a name and its possessive', async () => {
  const [stanza] = await buildPassages({
    'entries/gods.yaml': formatEntry({ extraField: 'textLinks: [{ name: Váli }]' }),
  });

  expect(
    stanza.segments.filter((segment) => segment.entryId === 'vali').map((segment) => segment.text),
  ).toEqual(['Váli', 'Váli’s']);
});

test('leaves a name unlinked where two entries claim it', async () => {
  const extraField = 'textLinks: [{ name: Váli }]';
  const entries = formatEntry({ extraField }) + formatEntry({ id: 'other-vali', extraField });

  const [stanza] = await buildPassages({ 'entries/gods.yaml': entries });

  expect(stanza.segments).toEqual([{ text: stanza.body }]);
});

test.each([
  [
    'a gap in numbering',
    { [POEM_PATH]: POEM.replace('[2]', '[3]') },
    '01-song.txt:16: expected stanza 2, received stanza 3',
  ],
  [
    'a wrong stanza count',
    { [POEM_PATH]: `${POEM}\n[3]\nMore.\n` },
    '01-song.txt:19: expected stanzaCount 2, received 3',
  ],
  [
    'unknown markup',
    { [POEM_PATH]: POEM.replace('[prose]', '[porse]') },
    '01-song.txt:10: unknown markup "[porse]"',
  ],
  [
    'a character that the fonts lack',
    { [POEM_PATH]: POEM.replace('rode', 'ƿent') },
    '01-song.txt:4: the bundled text fonts lack the character "ƿ"',
  ],
  [
    'a duplicate id',
    { 'entries/gods.yaml': formatEntry().repeat(2) },
    'gods.yaml:2: id "vali" duplicates',
  ],
  [
    'a broken link',
    { 'entries/gods.yaml': formatEntry({ extraField: 'linkedIds: [nobody]' }) },
    'gods.yaml:1: entry "nobody" does not exist',
  ],
  [
    'a broken citation',
    { 'entries/gods.yaml': formatEntry({ body: `${FILLER} [[songs/song/9]]` }) },
    'gods.yaml:1: passage "songs/song/9" does not exist',
  ],
  [
    'an unknown emblem',
    { 'entries/gods.yaml': formatEntry({ emblem: 'no-icon' }) },
    'gods.yaml:1: emblem "no-icon" does not exist',
  ],
  [
    'a misspelt field',
    { 'entries/gods.yaml': formatEntry({ extraField: 'roel: Avenger' }) },
    'gods.yaml:1: [0] field has unspecified keys: roel',
  ],
])('rejects %s, naming the file and line', (_fault, files, expectedMessage) => {
  expect(buildContent(files)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
