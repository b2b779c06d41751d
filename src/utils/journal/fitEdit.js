const HIGH_SURROGATE_AT_END = /[\ud800-\udbff]$/;

function getCommonPrefixLength(firstItems, secondItems) {
  const mismatchIndex = firstItems.findIndex((item, index) => item !== secondItems[index]);
  return mismatchIndex === -1 ? firstItems.length : mismatchIndex;
}

/** The text that follows the edit. The prefix is matched first, since most pastes are at the end. */
function getUnchangedSuffix(previousText, editedText) {
  const previousCodePoints = [...previousText];
  const editedCodePoints = [...editedText];
  const remainder = previousCodePoints.slice(
    getCommonPrefixLength(previousCodePoints, editedCodePoints),
  );
  const suffixLength = getCommonPrefixLength([...remainder].reverse(), editedCodePoints.reverse());
  return remainder.slice(remainder.length - suffixLength).join('');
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
