import { createAutosave } from './createAutosave.js';
import { isDraftUnmodified } from './noteDraft.js';
import { deleteNote, insertNote, updateNote } from '../database/noteRepository.js';

/**
 * Autosaves the { title, body, tags } of one note while its editor is open. A note with isNew has a row
 * only while it differs from its draft.
 */
export function createNoteSession({ userDatabase, clock, note }) {
  const initialResetCount = userDatabase.getResetCount();
  let isStored = !note.isNew;
  let isDeleted = false;

  const isRemoved = () => isDeleted || userDatabase.getResetCount() !== initialResetCount;

  async function writeFields(fields) {
    const shouldStore = !(note.isNew && isDraftUnmodified(note, fields));
    await userDatabase.write(async (transaction) => {
      // Checked inside the transaction, because an erase may be ahead of it in the database's queue.
      if (isRemoved()) {
        return;
      }
      if (shouldStore) {
        const writeNote = isStored ? updateNote : insertNote;
        await writeNote(transaction, { ...note, ...fields }, clock.getCurrentTime());
      } else {
        await deleteNote(transaction, note.id);
      }
    });
    isStored = shouldStore;
  }

  const { enqueueOperation, ...autosave } = createAutosave(
    writeFields,
    note.isNew ? 'idle' : 'saved',
  );

  return {
    ...autosave,
    isStored: () => isStored && !isRemoved(),

    remove: () =>
      enqueueOperation(async () => {
        await userDatabase.write((transaction) => deleteNote(transaction, note.id));
        isDeleted = true;
        autosave.discardPendingValue();
      }),
  };
}
