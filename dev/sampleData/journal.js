import { insertNote } from '../../src/utils/database/noteRepository.js';
import { hasScenario } from '../scenario.js';

const NOTES = [
  {
    createdAt: '2027-01-10T19:20:00.000Z',
    title: 'Blót plans',
    tags: ['ritual', 'þorri'],
    body: 'Þorri begins on the 22nd. Ask Ingrid to bring the horn, and bake the rye bread the night before.\n\nThree toasts this year: to Þórr, to those who are gone, and to the light coming back. If the wind drops we will hold it by the old ash at the top of the field.',
  },
  {
    createdAt: '2027-01-07T07:05:00.000Z',
    title: 'What lasts',
    tags: ['reading'],
    origin: { targetType: 'passage', targetId: 'poetic-edda/havamal/77', label: 'Hávamál 77' },
    body: 'I keep returning to this one. Grandmother has been gone six years, and people in the village still tell me how she kept her door open all through the hard winter.',
  },
  {
    createdAt: '2027-01-02T06:40:00.000Z',
    title: 'Two ravens',
    tags: ['dream'],
    body: 'They sat on the boathouse roof and would not be moved. One of them had my house key.',
  },
  {
    createdAt: '2026-12-21T21:30:00.000Z',
    title: 'The longest night, kept with candles and far too much cake',
    tags: ['ritual', 'yule', 'gratitude'],
    body: 'We put out every lamp at dusk and sat in the dark for a while before lighting the first flame.',
  },
  {
    createdAt: '2026-12-05T08:15:00.000Z',
    title: '',
    tags: ['runes'],
    origin: { targetType: 'rune', targetId: 'elder-isa', label: 'Isa' },
    body: 'Ice on the trough, and nothing moving at work either. Perhaps waiting is the task.',
  },
];

export async function insertSampleData(connection) {
  for (const [index, note] of NOTES.entries()) {
    await insertNote(
      connection,
      { id: `sample-note-${index + 1}`, origin: null, ...note },
      new Date(note.createdAt),
    );
  }
  if (hasScenario('noteWriteFailure')) {
    await connection.execAsync(
      "CREATE TRIGGER fail_note_update BEFORE UPDATE ON note BEGIN SELECT raise(ABORT, 'database or disk is full'); END",
    );
  }
}
