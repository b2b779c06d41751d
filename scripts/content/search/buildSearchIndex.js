import { listSpellings } from './listSpellings.js';
import { MATCH_RANKS } from '../../../src/constants/search.js';
import { getWholeNameKey } from '../../../src/utils/search/rankDocuments.js';
import { tokenizeSearchText } from '../../../src/utils/search/tokenizeSearchText.js';

/** Returns a Map from each index key of the document to its best rank. */
function rankDocumentKeys({ titles, altNames, body, workTitle = '' }) {
  const ranksByKey = new Map();
  const addKey = (key, rank) => ranksByKey.set(key, Math.min(rank, ranksByKey.get(key) ?? rank));

  function addWords(words, wordRank, prefixRank) {
    for (const word of words) {
      addKey(word, wordRank);
      for (let length = 1; length < word.length; length += 1) {
        addKey(word.slice(0, length), prefixRank);
      }
    }
  }

  function addNames(names, wordRank, prefixRank) {
    for (const words of listSpellings(names).map(tokenizeSearchText)) {
      addKey(getWholeNameKey(words), wordRank);
      addWords(words, wordRank, prefixRank);
    }
  }

  addNames(titles, MATCH_RANKS.titleWord, MATCH_RANKS.titlePrefix);
  addNames(altNames, MATCH_RANKS.altNameWord, MATCH_RANKS.altNamePrefix);
  addWords(new Set(tokenizeSearchText(body)), MATCH_RANKS.bodyWord, MATCH_RANKS.bodyPrefix);
  // So that "havamal cattle" finds the stanzas of that poem.
  tokenizeSearchText(workTitle).forEach((word) => addKey(word, MATCH_RANKS.bodyPrefix));
  return ranksByKey;
}

/**
 * Returns a Map from every word prefix and whole name to its postings: one ascending list of document
 * indexes per rank. A query word then costs one row lookup, however short it is.
 */
export function buildSearchIndex(documents) {
  const postingsByKey = new Map();
  documents.forEach((document, documentIndex) => {
    for (const [key, rank] of rankDocumentKeys(document)) {
      if (!postingsByKey.has(key)) {
        postingsByKey.set(
          key,
          Object.values(MATCH_RANKS).map(() => []),
        );
      }
      postingsByKey.get(key)[rank].push(documentIndex);
    }
  });
  return postingsByKey;
}
