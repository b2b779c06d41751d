import { truncateNoteEdit } from './truncateNoteEdit.js';
import { MAX_NOTE_BODY_LENGTH } from '../../constants/journal.js';

/** A new note. origin is optional; its quote opens the body. */
export function buildNoteDraft({ id, origin, currentTime }) {
  const quotation = origin?.quote ? `“${origin.quote.trim()}”\n\n` : '';
  return {
    id,
    isNew: true,
    title: '',
    body: truncateNoteEdit('', quotation, MAX_NOTE_BODY_LENGTH).text,
    tags: [],
    origin: origin
      ? { targetType: origin.targetType, targetId: origin.targetId, label: origin.label }
      : null,
    createdAt: currentTime.toISOString(),
  };
}

/** Whether the fields hold nothing of the user's own: only white space and the draft's quote. */
export function isDraftUnmodified(draft, { title, body, tags }) {
  return title.trim() === '' && tags.length === 0 && ['', draft.body.trim()].includes(body.trim());
}
