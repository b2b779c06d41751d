import { FOLDED_LETTERS } from '../../constants/search.js';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const FOLDABLE_LETTERS = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

/** Removes differences of case, diacritics and white space: " Þórr " becomes "thorr". */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(FOLDABLE_LETTERS, (letter) => FOLDED_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}
