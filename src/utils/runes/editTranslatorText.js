import { DIGRAPH_SEPARATOR, MAX_TRANSLATOR_LENGTH } from '../../constants/transliteration.js';
import { splitCharacters } from './splitCharacters.js';

/** Cuts an edit to MAX_TRANSLATOR_LENGTH characters. It shortens what was inserted, not the text after it. */
export function limitText(previousText, editedText) {
  const characters = splitCharacters(editedText);
  const excessCount = characters.length - MAX_TRANSLATOR_LENGTH;
  if (excessCount <= 0) {
    return editedText;
  }
  const previousCharacters = splitCharacters(previousText);
  let suffixLength = 0;
  while (
    suffixLength < previousCharacters.length &&
    previousCharacters.at(-suffixLength - 1) === characters.at(-suffixLength - 1)
  ) {
    suffixLength += 1;
  }
  characters.splice(MAX_TRANSLATOR_LENGTH - suffixLength, excessCount);
  return characters.join('');
}

/** Splits the digraph that starts at characterIndex into two letters, or joins a split one. */
export function toggleDigraph(text, characterIndex) {
  const characters = splitCharacters(text);
  const character = characters[characterIndex];
  characters[characterIndex] = character.includes(DIGRAPH_SEPARATOR)
    ? character.replaceAll(DIGRAPH_SEPARATOR, '')
    : character + DIGRAPH_SEPARATOR;
  return characters.join('');
}
