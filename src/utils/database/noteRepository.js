import { buildUpdatedAtSql } from './buildUpdatedAtSql.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { NOTE_PREVIEW_LENGTH } from '../../constants/journal.js';
import { MAX_RESULTS_PER_GROUP } from '../../constants/search.js';
import { formatNoteDate, getNoteTitle } from '../journal/describeNote.js';
import { buildNoteSearchText, buildSearchTerms } from '../journal/noteSearchText.js';

// quick_check does not detect a corrupt JSON value, and one such row must not make every note unreadable.
const TAGS_SQL = `iif(json_valid(tags), tags, '[]')`;
const SUMMARY_COLUMNS = `id, title, ${TAGS_SQL} AS tags, iif(json_valid(origin), origin, NULL) AS origin,
  created_at AS createdAt`;

function convertRow(row) {
  return { ...row, tags: JSON.parse(row.tags), origin: JSON.parse(row.origin) };
}

/**
 * Lists up to limit notes, newest first, that have the tag and every word of query. Without a query,
 * body holds only its first NOTE_PREVIEW_LENGTH characters.
 */
export async function listNotes(userDatabase, { query = '', tag = null, limit }) {
  const terms = buildSearchTerms(query);
  const isSearching = query.trim() !== '';
  if (isSearching && terms.length === 0) {
    return [];
  }
  const rows = await userDatabase.getAllAsync(
    `SELECT ${SUMMARY_COLUMNS}, ${isSearching ? 'body' : `substr(body, 1, ${NOTE_PREVIEW_LENGTH}) AS body`}
     FROM note
     WHERE (? IS NULL OR ? IN (SELECT value FROM json_each(${TAGS_SQL})))
       ${terms.map(() => 'AND instr(search_text, ?)').join(' ')}
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [tag, tag, ...terms, limit],
  );
  return rows.map(convertRow);
}

/** Returns matching notes in the shape of searchContent's results, newest first. */
export async function searchNotes(userDatabase, query) {
  const notes = query.trim()
    ? await listNotes(userDatabase, { query, limit: MAX_RESULTS_PER_GROUP })
    : [];
  return notes.map((note) => ({
    group: 'note',
    targetType: 'note',
    targetId: note.id,
    title: getNoteTitle(note),
    subtitle: formatNoteDate(note, 'D MMMM YYYY'),
    emblem: EMBLEMS.journal,
    body: note.body,
    score: 0,
  }));
}

export async function hasNotes(userDatabase) {
  return (await userDatabase.getFirstAsync('SELECT 1 FROM note LIMIT 1')) !== null;
}

/** Lists every tag in use, the most frequent first. */
export async function listTags(userDatabase) {
  const rows = await userDatabase.getAllAsync(
    `SELECT value AS tag
     FROM (SELECT tags, count(*) AS note_count FROM note GROUP BY tags), json_each(${TAGS_SQL})
     GROUP BY value ORDER BY sum(note_count) DESC, value`,
  );
  return rows.map((row) => row.tag);
}

export async function getNote(userDatabase, noteId) {
  const row = await userDatabase.getFirstAsync(
    `SELECT ${SUMMARY_COLUMNS}, body FROM note WHERE id = ?`,
    [noteId],
  );
  return row && convertRow(row);
}

function getEditableValues(note, currentTime) {
  const { id, title, body, tags } = note;
  return [
    id,
    title,
    body,
    JSON.stringify(tags),
    buildNoteSearchText(note),
    currentTime.toISOString(),
  ];
}

/** note is { id, title, body, tags, origin, createdAt }. */
export function insertNote(transaction, note, currentTime) {
  return transaction.runAsync(
    `INSERT INTO note (id, title, body, tags, search_text, updated_at, origin, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      ...getEditableValues(note, currentTime),
      note.origin && JSON.stringify(note.origin),
      note.createdAt,
    ],
  );
}

export function updateNote(transaction, note, currentTime) {
  return transaction.runAsync(
    `UPDATE note SET title = ?2, body = ?3, tags = ?4, search_text = ?5,
       updated_at = ${buildUpdatedAtSql('?6')}
     WHERE id = ?1 AND (title, body, tags) != (?2, ?3, ?4)`,
    getEditableValues(note, currentTime),
  );
}

export function deleteNote(transaction, noteId) {
  return transaction.runAsync('DELETE FROM note WHERE id = ?', [noteId]);
}
