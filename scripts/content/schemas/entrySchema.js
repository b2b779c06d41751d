import { array, boolean, number, string } from 'yup';

import {
  defineProse,
  defineRecord,
  idField,
  provenanceField,
  requiredText,
  textList,
  traditionField,
} from './fields.js';
import { CATEGORY_LABELS_BY_TYPE } from '../../../src/constants/lore.js';

const textLinkSchema = defineRecord({
  name: requiredText,
  only: textList,
  except: textList,
  exceptPhrases: textList,
});

const stepSchema = defineRecord({
  heading: string(),
  text: string(),
  passageId: string(),
  pauseSeconds: number().integer().min(1),
}).test(
  'stepText',
  '${path} must have exactly one of text and passageId',
  (step) => !step.text !== !step.passageId,
);

export const entrySchema = defineRecord({
  id: idField,
  type: requiredText.oneOf(Object.keys(CATEGORY_LABELS_BY_TYPE)),
  category: requiredText.when('type', ([type], schema) =>
    schema.oneOf(Object.keys(CATEGORY_LABELS_BY_TYPE[type] ?? {})),
  ),
  tradition: traditionField,
  provenance: provenanceField,
  isMajor: boolean(),
  title: requiredText,
  englishName: string(),
  altNames: textList,
  pronunciation: string(),
  emblem: requiredText,
  summary: requiredText.max(90),
  role: string(),
  position: string(),
  goal: string(),
  hall: string(),
  attributes: string(),
  origin: string(),
  fate: string(),
  kin: array(defineRecord({ relation: requiredText, name: requiredText, entryId: string() })),
  ragnarokOpponentIds: textList,
  linkedIds: textList,
  textLinks: array(textLinkSchema),
  body: string().when('isMajor', ([isMajor]) =>
    isMajor ? defineProse(250, 480) : defineProse(20, 250),
  ),
  steps: array(stepSchema),
  source: requiredText,
});

export const nameSchema = defineRecord({
  id: idField.matches(/^name-/),
  name: requiredText,
  englishName: string(),
  gender: requiredText.oneOf(Object.keys(CATEGORY_LABELS_BY_TYPE.name)),
  meaning: requiredText.max(90),
  elements: array(defineRecord({ form: requiredText, meaning: requiredText }))
    .required()
    .min(1),
  bearer: string(),
  bearerEntryId: string(),
  source: requiredText,
});
