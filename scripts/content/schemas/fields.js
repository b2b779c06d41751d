import { array, object, string } from 'yup';

import { PROVENANCE_LABELS, TRADITION_LABELS } from '../../../src/constants/lore.js';

export const CITATION_MARKUP = / ?\[\[([^\]]+)\]\]/g;

export function countWords(text) {
  return text.replace(CITATION_MARKUP, '').match(/\S+/g)?.length ?? 0;
}

/** An object schema that rejects unknown fields, so that a misspelt field name is an error. */
export function defineRecord(fields) {
  return object(fields).noUnknown();
}

export function defineProse(minWordCount, maxWordCount) {
  return string()
    .required()
    .test('wordCount', (text, { path, createError }) => {
      const wordCount = countWords(text ?? '');
      const message = `${path} must have ${minWordCount} to ${maxWordCount} words, received ${wordCount}`;
      return (wordCount >= minWordCount && wordCount <= maxWordCount) || createError({ message });
    });
}

export const requiredText = string().required();
export const textList = array(requiredText);
export const idField = requiredText.matches(/^[a-z0-9]+(-[a-z0-9]+)*$/);
export const traditionField = requiredText.oneOf(Object.keys(TRADITION_LABELS));
export const provenanceField = requiredText.oneOf(Object.keys(PROVENANCE_LABELS));
