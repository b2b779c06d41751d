import { RESPELLING_RULES, SPOKEN_NAMES } from '../../constants/speech.js';
import { normalizeSearchText } from '../search/normalizeSearchText.js';

const WORD = /\p{L}+/gu;
const NON_ASCII_LETTER = /[^a-z]/i;
// No English word ends in these consonants plus r, as Heimdallr, Surtr and Gunnarr do.
const NOMINATIVE_NAME = /^[A-Z][a-z]+[bdfgklmnprst]r$/;
// Nor does one start with hl, hn, hr or hv, and very few have j after a consonant, as Bjarni does.
const NORSE_CONSONANT_CLUSTER = /^H[lnrv]|^[A-Z](?:[a-z]*[fglmnrt])?j/;
const LACUNA = /\. \. \./g;

function respellWord(word) {
  if (Object.hasOwn(SPOKEN_NAMES, word)) {
    return SPOKEN_NAMES[word];
  }
  if (
    !NON_ASCII_LETTER.test(word) &&
    !NOMINATIVE_NAME.test(word) &&
    !NORSE_CONSONANT_CLUSTER.test(word)
  ) {
    return word;
  }
  const lowerCaseWord = word.toLowerCase();
  const respelled = normalizeSearchText(
    RESPELLING_RULES.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      lowerCaseWord,
    ),
  );
  return word === lowerCaseWord
    ? respelled
    : respelled.charAt(0).toUpperCase() + respelled.slice(1);
}

/** Rewrites Old Norse names so that an English voice can say them: "Þórr" becomes "Thor". */
export function respellForSpeech(text) {
  return text.normalize('NFC').replace(LACUNA, ',').replace(WORD, respellWord);
}
