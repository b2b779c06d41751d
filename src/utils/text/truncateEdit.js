import { splitCharacters } from './splitCharacters.js';

function getCommonPrefixLength(firstItems, secondItems) {
  const mismatchIndex = firstItems.findIndex((item, index) => item !== secondItems[index]);
  return mismatchIndex === -1 ? firstItems.length : mismatchIndex;
}

/** The number of characters after the edit. The prefix is matched first, since most pastes are at the end. */
function getUnchangedSuffixLength(previousCharacters, editedCharacters) {
  const remainder = previousCharacters.slice(
    getCommonPrefixLength(previousCharacters, editedCharacters),
  );
  return getCommonPrefixLength(remainder.reverse(), [...editedCharacters].reverse());
}

/**
 * Limits an edit of previousText, which is within maxLength. It removes whole characters from the end
 * of what was inserted, never from the earlier text. getLength measures a text in maxLength's unit.
 */
export function truncateEdit(previousText, editedText, maxLength, getLength) {
  let excessLength = getLength(editedText) - maxLength;
  if (excessLength <= 0) {
    return editedText;
  }
  const characters = splitCharacters(editedText);
  const suffixLength = getUnchangedSuffixLength(splitCharacters(previousText), characters);
  const suffix = characters.splice(characters.length - suffixLength);
  while (excessLength > 0) {
    excessLength -= getLength(characters.pop());
  }
  return characters.join('') + suffix.join('');
}
