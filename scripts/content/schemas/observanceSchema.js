import { number, string } from 'yup';

import {
  defineProse,
  defineRecord,
  idField,
  provenanceField,
  requiredText,
  textList,
  traditionField,
} from './fields.js';

const RULE_PATTERNS = [
  /(fixed|working_day):\d\d-\d\d/,
  /solstice:(june|december)/,
  /equinox:(march|september)/,
  /misseri:(harpa|skerpla|solmanudur|heyannir|tvimanudur|haustmanudur|gormanudur|ylir|morsugur|thorri|goa|einmanudur)[+-]\d+/,
  /lunation_full_moon:-?\d+/,
  /last_weekday:\d\d:(sun|mon|tues|wednes|thurs|fri|satur)day/,
];
const ruleField = string().matches(
  new RegExp(`^(${RULE_PATTERNS.map((pattern) => pattern.source).join('|')})$`),
);

export const observanceSchema = defineRecord({
  id: idField,
  tradition: traditionField.notOneOf(['germanic']),
  provenance: provenanceField,
  title: requiredText,
  altNames: textList,
  emblem: requiredText,
  rule: ruleField.required(),
  southernRule: ruleField,
  durationDays: number().integer().min(1).required(),
  feastGroup: string(),
  summary: requiredText.max(60),
  description: defineProse(80, 200),
  suggestion: requiredText,
  linkedIds: textList,
  source: requiredText,
});
