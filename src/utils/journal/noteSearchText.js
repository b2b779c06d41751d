import { tokenizeSearchText } from '../search/tokenizeSearchText.js';

/** The distinct normalised words of a note, each after a space. */
export function buildNoteSearchText({ title, body, tags, origin }) {
  const words = tokenizeSearchText([title, ...tags, origin?.label, body].join(' '));
  return ` ${[...new Set(words)].join(' ')}`;
}

/**
 * The substrings that a note's search text must contain. A Latin word matches the start of a word. Any
 * other matches anywhere, because some scripts put no spaces between words.
 */
export function buildSearchTerms(query) {
  return [...new Set(tokenizeSearchText(query))].map((word) =>
    /^[a-z0-9]/.test(word) ? ` ${word}` : word,
  );
}
