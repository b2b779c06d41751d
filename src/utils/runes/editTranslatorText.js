import { DIGRAPH_SEPARATOR, MAX_TRANSLATOR_LENGTH } from '../../constants/transliteration.js';
import { splitCharacters } from '../text/splitCharacters.js';
import { truncateEdit } from '../text/truncateEdit.js';

/** Limits an edit to MAX_TRANSLATOR_LENGTH characters, as a reader counts them. */
export function truncateTranslatorEdit(previousText, editedText) {
  return truncateEdit(
    previousText,
    editedText,
    MAX_TRANSLATOR_LENGTH,
    (text) => splitCharacters(text).length,
  );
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
