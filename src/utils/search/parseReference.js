import { REFERENCE_FILLER_WORDS } from '../../constants/search.js';

const REFERENCE = /^(\D+?) ?(\d+(?: \d+)?)$/;

export function removeReferenceWords(words) {
  return words.filter((word) => !REFERENCE_FILLER_WORDS.includes(word));
}

/** Parses normalised words such as ["hav", "77"] into { titleWords, numbers }, or returns null. */
export function parseReference(words) {
  const match = removeReferenceWords(words).join(' ').match(REFERENCE);
  return match && { titleWords: match[1].split(' '), numbers: match[2].split(' ').map(Number) };
}
