import { removeInvisibleCharacters } from '../text/splitCharacters.js';

// McKenzie and DeShawn have a second capital on purpose.
const PREFIXED_NAME = /^(Ma?c|De|L[ae])[A-Z][a-z]{2,}$/;
// Georgian has capitals in Unicode, but does not start names with them.
const GEORGIAN_LETTER = /[\u10d0-\u10ff]/;

function capitalizeWord(word) {
  if (PREFIXED_NAME.test(word) || GEORGIAN_LETTER.test(word)) {
    return word;
  }
  const [initial, ...otherLetters] = word;
  const capitalizedWord = initial.toUpperCase() + otherLetters.join('').toLowerCase();
  return capitalizedWord.replace(/^[DLO]’./, (prefix) => prefix.toUpperCase());
}

/** Corrects case, stray spaces and decomposed accents: " anne - MARIE " becomes "Anne-Marie". */
export function normalizeName(name) {
  return removeInvisibleCharacters(name)
    .replace(/\s+/g, ' ')
    .replace(/ ?[-\u2010-\u2013] ?/g, '-')
    .replace(/['‘]/g, '’')
    .trim()
    .replace(/[^ -]+/g, capitalizeWord)
    .normalize('NFC');
}
