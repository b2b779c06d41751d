import { tokenizeSearchText } from './tokenizeSearchText.js';
import { MATCH_RANKS } from '../../constants/search.js';

/** Ranks a passage that has the words in sequence above results that only contain them all. */
export function promotePhrases(results, words) {
  if (words.length < 2) {
    return results;
  }
  const phrase = ` ${words.join(' ')}`;
  const hasPhrase = ({ group, body }) =>
    group === 'passage' && ` ${tokenizeSearchText(body).join(' ')}`.includes(phrase);
  return results
    .map((result) => (hasPhrase(result) ? { ...result, score: MATCH_RANKS.bodyWord } : result))
    .sort((first, second) => first.score - second.score);
}
