import { number, string } from 'yup';

import { countWords, defineRecord, idField, requiredText, textList } from './fields.js';
import { RUNE_SCRIPTS } from '../../../src/constants/runeScripts.js';

const MIN_ELDER_WORD_COUNT = 200;

const elderText = string().when('script', { is: 'elder', then: (schema) => schema.required() });

export const runeSchema = defineRecord({
  id: idField,
  script: requiredText.oneOf(Object.keys(RUNE_SCRIPTS)),
  glyph: requiredText,
  shortTwigGlyph: string(),
  name: requiredText,
  altNames: textList,
  transliteration: requiredText,
  sound: requiredText,
  aett: number().integer().min(1).max(3),
  group: requiredText,
  nameMeaning: requiredText,
  keywords: requiredText.max(48),
  history: requiredText,
  meaning: requiredText,
  reversedMeaning: string(),
  symmetryNote: string(),
  reading: elderText,
  reversedReading: string(),
  birthReading: elderText,
  poemPassageIds: textList,
  relatedRuneIds: textList,
  linkedIds: textList,
  source: requiredText,
})
  .test(
    'elderLength',
    `\${path}: history and meaning must total at least ${MIN_ELDER_WORD_COUNT} words`,
    (rune) =>
      rune.script !== 'elder' ||
      countWords(`${rune.history} ${rune.meaning}`) >= MIN_ELDER_WORD_COUNT,
  )
  .test(
    'elderReversal',
    '${path} must have either symmetryNote, or reversedMeaning and reversedReading',
    (rune) =>
      rune.script !== 'elder' ||
      !rune.symmetryNote === Boolean(rune.reversedMeaning && rune.reversedReading),
  );
