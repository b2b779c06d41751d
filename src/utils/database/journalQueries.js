import { getNote, listNotes, listTags } from './noteRepository.js';
import { getRune } from './runeRepository.js';
import { getDailyPassage } from './textRepository.js';
import { buildNoteDraft } from '../journal/noteDraft.js';
import { getDailyRune } from '../runes/getDailyRune.js';

/** Returns { notes, hasMoreNotes, query } for the first `limit` notes that match the filter. */
export async function loadNotePage(userDatabase, { query, tag, limit }) {
  const notes = await listNotes(userDatabase, { query, tag, limit: limit + 1 });
  return { notes: notes.slice(0, limit), hasMoreNotes: notes.length > limit, query };
}

/** Returns { note, knownTags } for the editor's route params, or null if the note does not exist. */
export async function loadEditableNote({ userDatabase, services }, { noteId, origin }) {
  const note = noteId
    ? await getNote(userDatabase, noteId)
    : buildNoteDraft({
        id: services.random.createId(),
        origin,
        currentTime: services.clock.getCurrentTime(),
      });
  return note && { note, knownTags: await listTags(userDatabase) };
}

/** Returns the origins of a note on the day's rune and on the day's stanza. */
export async function loadDailyOrigins(contentDatabase, localDate) {
  const [rune, passage] = await Promise.all([
    getRune(contentDatabase, getDailyRune(localDate).id),
    getDailyPassage(contentDatabase, localDate),
  ]);
  return {
    rune: { targetType: 'rune', targetId: rune.id, label: rune.name, quote: rune.reading },
    stanza: {
      targetType: 'passage',
      targetId: passage.id,
      label: passage.citation,
      quote: passage.body,
    },
  };
}
