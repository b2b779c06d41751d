import {
  listNotes,
  listTags,
  searchNotes,
  updateNote,
} from '../../../src/utils/database/noteRepository.js';
import {
  buildNote,
  createDatabasesWithNotes,
  openSeededDatabase,
} from '../../support/personalData.js';

async function openNotes(notes) {
  return (await createDatabasesWithNotes(notes)).userConnection;
}

const NOTES = [
  { title: 'Óðinn’s ravens', tags: ['dream'], body: 'A shell, 100% whole. ᚠᚢᚦᚨᚱᚲ 今日は冬至です' },
  { title: 'Other', tags: ['dream', 'ritual'] },
];

test.each(['odinn', "ODINN'S rav", 'O\u0301ðinn', 'ravens dream', '100%', '"shell', 'ᚦᚨ', '冬至'])(
  'finds a note by %j',
  async (query) => {
    expect(await searchNotes(await openNotes(NOTES), query)).toMatchObject([
      { group: 'note', targetType: 'note', targetId: 'note-0', title: 'Óðinn’s ravens', score: 0 },
    ]);
  },
);

test.each(['hell', '__', '%', ' ', "' OR 1=1 --", 'ravens ritual'])(
  'finds nothing by %j',
  async (query) => {
    expect(await searchNotes(await openNotes(NOTES), query)).toEqual([]);
  },
);

test('returns at most 50 results', async () => {
  const connection = await openNotes(Array.from({ length: 60 }, () => ({ body: 'wolf' })));

  expect(await searchNotes(connection, 'wolf')).toHaveLength(50);
});

test('finds a note by its edited text only', async () => {
  const connection = await openNotes([{ body: 'wolf' }]);

  await updateNote(connection, buildNote({ id: 'note-0', body: 'raven' }), new Date('2027-02-01'));

  expect(await searchNotes(connection, 'raven')).toHaveLength(1);
  expect(await searchNotes(connection, 'wolf')).toEqual([]);
});

test('lists tags by frequency', async () => {
  expect(await listTags(await openNotes([{ tags: ['a', 'z'] }, { tags: ['z'] }]))).toEqual([
    'z',
    'a',
  ]);
});

test('reads a page from the creation index without sorting the table', async () => {
  const connection = await openNotes(NOTES);
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');
  await listNotes(connection, { limit: 30 });
  const [sql, params] = getAllAsync.mock.calls[0];

  const plan = JSON.stringify(await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params));

  expect(plan).toContain('note_by_creation');
  expect(plan).not.toContain('TEMP B-TREE');
});

test('lists a note whose stored tags are corrupt', async () => {
  const { userDatabase, connection } = await openSeededDatabase();
  await connection.execAsync(`UPDATE note SET tags = '["cut' WHERE id = 'note-1'`);

  const notes = await listNotes(userDatabase, { limit: 10 });

  expect(notes).toContainEqual(expect.objectContaining({ id: 'note-1', tags: [] }));
});
