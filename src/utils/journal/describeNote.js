import { UNTITLED_NOTE_TITLE } from '../../constants/journal.js';
import { formatLocalDate, getLocalDate } from '../calendar/localDate.js';

export function getNoteTitle({ title, origin }) {
  return title.trim() || origin?.label || UNTITLED_NOTE_TITLE;
}

/** Formats the local day on which the note was created, with a dayjs template. */
export function formatNoteDate({ createdAt }, template = 'dddd D MMMM YYYY') {
  return formatLocalDate(getLocalDate(createdAt), template);
}
