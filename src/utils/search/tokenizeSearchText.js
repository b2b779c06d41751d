import { normalizeSearchText } from './normalizeSearchText.js';

export const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const POSSESSIVE_SUFFIX = /['’]s\b/g;

/** Returns the normalised words of text, without punctuation or possessive suffixes. */
export function tokenizeSearchText(text) {
  return normalizeSearchText(text).replace(POSSESSIVE_SUFFIX, '').match(WORD_PATTERN) ?? [];
}
