const HIGH_SURROGATE_AT_END = /[\ud800-\udbff]$/;
const LOW_SURROGATE_AT_START = /^[\udc00-\udfff]/;

/** The unchanged text after the edit. The unchanged text before it is matched first, as a paste at the end expects. */
function getUnchangedSuffix(previousText, editedText) {
  let prefixLength = 0;
  while (
    prefixLength < previousText.length &&
    previousText[prefixLength] === editedText[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixStart = previousText.length;
  const lengthChange = editedText.length - previousText.length;
  while (
    suffixStart > prefixLength &&
    previousText[suffixStart - 1] === editedText[suffixStart - 1 + lengthChange]
  ) {
    suffixStart -= 1;
  }
  return previousText.slice(suffixStart).replace(LOW_SURROGATE_AT_START, '');
}

/**
 * Returns { text, omittedCount } for an edit of previousText, which is within maxLength. An edit that is
 * too long loses the end of what it inserted, never the text that was already there.
 */
export function fitEdit(previousText, inputText, maxLength) {
  // SQLite on iOS ends a string at its first NUL.
  const editedText = inputText.replace(/\r\n?/g, '\n').replace(/\0/g, '');
  if (editedText.length <= maxLength) {
    return { text: editedText, omittedCount: 0 };
  }
  const suffix = getUnchangedSuffix(previousText, editedText);
  const text =
    editedText.slice(0, maxLength - suffix.length).replace(HIGH_SURROGATE_AT_END, '') + suffix;
  return { text, omittedCount: editedText.length - text.length };
}
