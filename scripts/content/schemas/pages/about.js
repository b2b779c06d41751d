import { array } from 'yup';

import { defineRecord, requiredText, textList } from '../fields.js';

export const schema = array(
  defineRecord({ title: requiredText, emblem: requiredText, paragraphs: textList.required() }),
).required();

export function compilePage(sections, { resolver, location }) {
  sections.forEach((section) => resolver.registerEmblem(section.emblem, location));
  return sections;
}
