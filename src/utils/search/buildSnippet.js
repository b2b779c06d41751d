import { normalizeSearchText } from './normalizeSearchText.js';
import { tokenizeSearchText, WORD_PATTERN } from './tokenizeSearchText.js';

const LEADING_CONTEXT_LENGTH = 26;
const SNIPPET_LENGTH = 170;

function findSnippetStart(text, isMatch) {
  for (const word of text.matchAll(WORD_PATTERN)) {
    if (isMatch(word[0])) {
      const contextStart = word.index - LEADING_CONTEXT_LENGTH;
      return contextStart > LEADING_CONTEXT_LENGTH / 2
        ? text.lastIndexOf(' ', contextStart) + 1
        : 0;
    }
  }
  return 0;
}

function truncateAtWord(text) {
  return text.length > SNIPPET_LENGTH
    ? `${text.slice(0, SNIPPET_LENGTH).replace(/[,.;:]? \S{0,30}$/, '')}…`
    : text;
}

/** Returns an excerpt of body around the first query word, as [{ text, isMatch }]. */
export function buildSnippet(body, query) {
  const queryWords = tokenizeSearchText(query);
  const isMatch = (word) => {
    const normalizedWord = normalizeSearchText(word);
    return queryWords.some((queryWord) => normalizedWord.startsWith(queryWord));
  };
  const text = body.replace(/\s+/g, ' ');
  const startIndex = findSnippetStart(text, isMatch);
  const excerpt = (startIndex > 0 ? '…' : '') + truncateAtWord(text.slice(startIndex));

  const segments = [];
  let offset = 0;
  for (const word of excerpt.matchAll(WORD_PATTERN)) {
    if (isMatch(word[0])) {
      segments.push(
        { text: excerpt.slice(offset, word.index), isMatch: false },
        { text: word[0], isMatch: true },
      );
      offset = word.index + word[0].length;
    }
  }
  return [...segments, { text: excerpt.slice(offset), isMatch: false }];
}
