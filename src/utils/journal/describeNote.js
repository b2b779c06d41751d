import { NOTE_PREVIEW_LENGTH, UNTITLED_NOTE_TITLE } from '../../constants/journal.js';
import { getMoonPhase } from '../calendar/getMoonPhase.js';
import { formatLocalDate, getLocalDate } from '../calendar/localDate.js';
import { getDailyRune } from '../runes/getDailyRune.js';
import { buildSnippet } from '../search/buildSnippet.js';

export function getNoteTitle({ title, origin }) {
  return title.trim() || origin?.label || UNTITLED_NOTE_TITLE;
}

/** Formats the local day on which the note was created, with a dayjs template. */
export function formatNoteDate({ createdAt }, template = 'dddd D MMMM YYYY') {
  return formatLocalDate(getLocalDate(createdAt), template);
}

/** Returns { moonPhase, rune } for the local day on which the note was created. */
export function getNoteDay({ createdAt }) {
  const localDate = getLocalDate(createdAt);
  return { moonPhase: getMoonPhase(localDate), rune: getDailyRune(localDate) };
}

/** Returns [{ text, isMatch }]: the start of the body, or the part that matches query. */
export function buildNotePreview({ body }, query) {
  return query.trim()
    ? buildSnippet(body, query)
    : [{ text: body.replace(/\s+/g, ' ').trim().slice(0, NOTE_PREVIEW_LENGTH), isMatch: false }];
}

/** Returns list rows: { key, note }, with a { key, month } before the first note of each month. */
export function groupNotesByMonth(notes) {
  let previousMonth;
  return notes.flatMap((note) => {
    const month = formatNoteDate(note, 'MMMM YYYY');
    const headings = month === previousMonth ? [] : [{ key: `month/${month}`, month }];
    previousMonth = month;
    return [...headings, { key: `note/${note.id}`, note }];
  });
}
