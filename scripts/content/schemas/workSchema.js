import { array, number, string } from 'yup';

import { defineProse, defineRecord, requiredText, textList } from './fields.js';

const introductionField = defineProse(60, 150);

const textSchema = defineRecord({
  file: requiredText.matches(/^\d+-[a-z0-9-]+\.txt$/),
  title: requiredText,
  // Replaces a long title in the citations inside lore prose.
  shortTitle: string(),
  englishTitle: requiredText,
  altNames: textList,
  group: string(),
  emblem: requiredText,
  stanzaCount: number().integer(),
  chapterCount: number().integer(),
  introduction: introductionField,
  edition: requiredText,
  verification: requiredText,
  textNote: requiredText,
  dailyStanzas: array(number().integer()),
}).test(
  'expectedCount',
  '${path} must have exactly one of stanzaCount and chapterCount',
  (text) => (text.stanzaCount === undefined) !== (text.chapterCount === undefined),
);

export const workSchema = defineRecord({
  method: requiredText,
  // A work with several texts describes itself; a work with one text takes that text's description.
  collection: defineRecord({
    title: requiredText,
    englishTitle: requiredText,
    altNames: textList,
    emblem: requiredText,
    textNoun: requiredText,
    introduction: introductionField,
    about: requiredText,
  }).optional(),
  texts: array(textSchema).required().min(1),
}).test(
  'collection',
  'collection is required when texts.length is greater than 1',
  (work) => work.collection !== undefined || work.texts?.length === 1,
);
