import { MAX_UTTERANCE_LENGTH } from '../../constants/speech.js';

// In order of preference: the last sentence end, then the last white space.
const BREAK_PATTERNS = [/^[^]*[.!?][”’]*\s/, /^[^]*\s/];

function findBreakIndex(text) {
  const matches = BREAK_PATTERNS.map((pattern) => text.match(pattern));
  return matches.find(Boolean)?.[0].length ?? text.length;
}

/** Splits text into pieces of at most maxLength characters that concatenate to text. */
export function splitUtterances(text, maxLength = MAX_UTTERANCE_LENGTH) {
  const utterances = [];
  let remainingText = text;
  while (remainingText.length > maxLength) {
    const breakIndex = findBreakIndex(remainingText.slice(0, maxLength));
    utterances.push(remainingText.slice(0, breakIndex));
    remainingText = remainingText.slice(breakIndex);
  }
  return remainingText === '' ? utterances : [...utterances, remainingText];
}
