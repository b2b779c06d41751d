import { REFERENCE_FILLER_WORDS } from '../../constants/search.js';

// The numbers may follow or precede the title.
const REFERENCE = /^(?:(\d+) (\D+)|(\D+?) ?(\d+(?: \d+)?))$/;

export function removeReferenceWords(words) {
  return words.filter((word) => !REFERENCE_FILLER_WORDS.includes(word));
}

/** Parses normalised words such as ["hav", "77"] into { titleWords, numbers }, or returns null. */
export function parseReference(words) {
  const match = removeReferenceWords(words).join(' ').match(REFERENCE);
  if (!match) {
    return null;
  }
  const [, leadingNumbers, trailingTitle, title = trailingTitle, numbers = leadingNumbers] = match;
  return { titleWords: title.split(' '), numbers: numbers.split(' ').map(Number) };
}

/** The passage ids that numbers may mean in a text, most specific first. A range means its start. */
export function listReferenceIds(workId, numbers) {
  return [numbers, [numbers[0]], [numbers[0], 1]].map((path) => [workId, ...path].join('/'));
}
