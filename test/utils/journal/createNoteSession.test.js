import { deleteAllRows } from '../../../src/utils/database/backupRepository.js';
import { getNote } from '../../../src/utils/database/noteRepository.js';
import { createNoteSession } from '../../../src/utils/journal/createNoteSession.js';
import { buildNoteDraft } from '../../../src/utils/journal/noteDraft.js';
import { createFakeClock } from '../../fakes/clock.js';
import { injectWriteFailures } from '../../support/failures.js';
import { openSeededDatabase } from '../../support/personalData.js';

const FIELDS = { title: 'Yule', body: 'Candles', tags: [] };

async function startSession() {
  const { connection, userDatabase } = await openSeededDatabase();
  const clock = createFakeClock();
  const note = buildNoteDraft({ id: 'draft', currentTime: clock.getCurrentTime() });
  const session = createNoteSession({ userDatabase, clock, note });
  session.schedule(FIELDS);
  return { connection, userDatabase, session };
}

test('does not store a pending note after an erase', async () => {
  const { userDatabase, session } = await startSession();

  await Promise.all([
    userDatabase.reset((connection) => deleteAllRows(connection).then(() => connection)),
    session.flush(),
  ]);

  expect(await getNote(userDatabase, 'draft')).toBeNull();
});

test('does not store a change that arrives during the deletion', async () => {
  const { userDatabase, session } = await startSession();

  const removal = session.remove();
  await session.flush();
  session.schedule({ ...FIELDS, body: 'Late' });
  await Promise.all([removal, session.flush()]);

  expect(await getNote(userDatabase, 'draft')).toBeNull();
});

test('keeps the pending change when the deletion fails', async () => {
  const { connection, userDatabase, session } = await startSession();
  injectWriteFailures(connection, (writeIndex) => writeIndex === 1);

  await expect(session.remove()).rejects.toThrow('disk is full');
  await session.flush();

  expect(await getNote(userDatabase, 'draft')).toMatchObject(FIELDS);
});

test('removes a new note whose text is cleared', async () => {
  const { userDatabase, session } = await startSession();
  await session.flush();

  session.schedule({ title: '', body: '\n', tags: [] });
  await session.flush();

  expect(await getNote(userDatabase, 'draft')).toBeNull();
});
