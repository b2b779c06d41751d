import { normalizeName } from './normalizeName.js';
import {
  CHILD_SUFFIXES,
  GENITIVE_RULES,
  ICELANDIC_ENDING,
  IRREGULAR_EXPLANATION,
  IRREGULAR_GENITIVES,
} from '../../constants/patronymics.js';

function inflectWord(word, parentType) {
  const irregularGenitives = IRREGULAR_GENITIVES[parentType];
  const oldNorseWord = word.replace(ICELANDIC_ENDING, '$1r');
  const irregularKey = [word, oldNorseWord]
    .map((spelling) => spelling.toLowerCase())
    .find((key) => Object.hasOwn(irregularGenitives, key));
  if (irregularKey) {
    return { genitive: irregularGenitives[irregularKey], explanation: IRREGULAR_EXPLANATION };
  }
  const { pattern, replacement, explanation } = GENITIVE_RULES[parentType].find((rule) =>
    rule.pattern.test(oldNorseWord),
  );
  // A genitive keeps one final s, so that -son never makes three.
  const genitive = oldNorseWord.replace(pattern, replacement).replace(/s+$/, 's');
  return { genitive, explanation };
}

/** Returns { genitive, suffix, patronymic, explanation }. Only the last word of parentName inflects. */
export function derivePatronymic({ parentName, parentType, childType }) {
  if (!Object.hasOwn(GENITIVE_RULES, parentType)) {
    throw new RangeError(`parentType must be father or mother, received ${parentType}`);
  }
  if (!Object.hasOwn(CHILD_SUFFIXES, childType)) {
    throw new RangeError(`childType must be son or daughter, received ${childType}`);
  }
  const name = normalizeName(parentName).replace(/ǫ/g, 'ö').replace(/Ǫ/g, 'Ö');
  if (name === '') {
    throw new RangeError(`parentName must not be blank, received "${parentName}"`);
  }
  const lastWordIndex = name.search(/[^ -]*$/);
  const inflection = inflectWord(name.slice(lastWordIndex), parentType);
  const genitive = normalizeName(name.slice(0, lastWordIndex) + inflection.genitive);
  const suffix = CHILD_SUFFIXES[childType];
  return { genitive, suffix, patronymic: genitive + suffix, explanation: inflection.explanation };
}

/** parentType is "father" or "mother"; childType is "son" or "daughter". */
export function buildPatronymic(inputs) {
  return derivePatronymic(inputs).patronymic;
}
