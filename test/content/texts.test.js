import { addDays } from '../../src/utils/calendar/localDate.js';
import {
  getChapter,
  getDailyPassage,
  getWork,
  listStanzas,
} from '../../src/utils/database/textRepository.js';
import { getContentDatabase } from '../support/databases.js';

const database = getContentDatabase();

async function listLinkedIds(passageId) {
  const { passages } = await getChapter(database, { passageId });
  return passages
    .find((passage) => passage.id === passageId)
    .segments.map((segment) => segment.entryId);
}

test('every chapter of every work opens with a heading and text', async () => {
  const chapterRows = await database.getAllAsync('SELECT id FROM chapter');

  const chapters = await Promise.all(
    chapterRows.map(({ id }) => getChapter(database, { chapterId: id })),
  );

  const isComplete = ({ heading, passages }) =>
    heading && passages.length > 0 && passages.every((passage) => passage.body);
  expect(chapters.length).toBeGreaterThan(250);
  expect(chapters.filter((chapter) => !isComplete(chapter))).toEqual([]);
});

test('the Poetic Edda has 1,590 stanzas in 37 pieces', async () => {
  const { texts } = await getWork(database, 'poetic-edda');

  const stanzaLists = await Promise.all(texts.map((text) => listStanzas(database, text.id)));

  expect([stanzaLists.length, stanzaLists.flat().length]).toEqual([37, 1590]);
});

test.each([
  ['prose-edda/prologue', 5],
  ['prose-edda/gylfaginning', 54],
  ['prose-edda/skaldskaparmal', 89],
  ['volsunga-saga/volsunga-saga', 42],
  ['eiriks-saga-rauda/eiriks-saga-rauda', 14],
  ['retold-tales', 12],
])('%s has %i chapters', async (workId, chapterCount) => {
  expect((await getWork(database, workId)).chapters).toHaveLength(chapterCount);
});

test('name links never change the text of a passage', async () => {
  const rows = await database.getAllAsync(
    'SELECT id, body, segments FROM passage WHERE segments IS NOT NULL',
  );

  const joinSegments = (json) =>
    JSON.parse(json)
      .map((segment) => segment.text)
      .join('');

  expect(rows.filter((row) => joinSegments(row.segments) !== row.body)).toEqual([]);
});

test('the man Skaði in Völsunga saga 1 does not link to the goddess', async () => {
  const { passages } = await getChapter(database, {
    chapterId: 'volsunga-saga/volsunga-saga/chapter-1',
  });

  const segments = passages
    .flatMap((passage) => passage.segments)
    .filter(({ text }) => text.includes('Skaði'));

  expect(new Set(segments.map((segment) => segment.entryId))).toEqual(new Set([undefined]));
});

test('Váli links to Óðinn’s son in Baldrs draumar 11', async () => {
  expect(await listLinkedIds('poetic-edda/baldrs-draumar/11')).toContain('vali');
});

test('the stanza of the day does not repeat within 60 days', async () => {
  const dates = Array.from({ length: 60 }, (_, index) => addDays('2027-01-11', index));

  const passages = await Promise.all(dates.map((date) => getDailyPassage(database, date)));

  expect(new Set(passages.map((passage) => passage.id)).size).toBe(60);
});
