import { truncateEdit } from '../text/truncateEdit.js';

/** Returns { text, omittedCount } for an edit of previousText. maxLength counts UTF-16 code units. */
export function truncateNoteEdit(previousText, inputText, maxLength) {
  // SQLite on iOS ends a string at its first NUL.
  const editedText = inputText.replace(/\r\n?/g, '\n').replace(/\0/g, '');
  const text = truncateEdit(previousText, editedText, maxLength, ({ length }) => length);
  return { text, omittedCount: editedText.length - text.length };
}
