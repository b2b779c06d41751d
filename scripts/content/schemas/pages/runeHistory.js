import { array, string } from 'yup';

import { RUNE_SCRIPTS } from '../../../../src/constants/runeScripts.js';
import { defineRecord, requiredText, textList } from '../fields.js';

const illustrationFields = {
  title: requiredText,
  emblem: requiredText,
  script: requiredText.oneOf(Object.keys(RUNE_SCRIPTS)),
};

function defineSection(itemFields) {
  return defineRecord({
    title: requiredText,
    introduction: requiredText,
    note: requiredText,
    items: array(defineRecord(itemFields)).required(),
  });
}

export const schema = defineRecord({
  timeline: defineSection({
    ...illustrationFields,
    date: requiredText,
    body: requiredText,
    runes: string(),
    caption: string(),
  }),
  // A row lists runes by id, without the script's prefix.
  chart: defineSection({
    elder: textList,
    younger: textList,
    anglosaxon: textList,
    note: string(),
  }),
  inscriptions: defineSection({
    ...illustrationFields,
    origin: requiredText,
    runes: requiredText,
    transliteration: requiredText,
    meaning: requiredText,
    note: requiredText,
  }),
});

export function compilePage(page, { resolver, location }) {
  for (const { emblem } of [...page.timeline.items, ...page.inscriptions.items]) {
    resolver.registerEmblem(emblem, location);
  }
  const resolveRunes = (row, script) =>
    (row[script] ?? []).map((name) => resolver.resolveRune(`${script}-${name}`, location));
  const items = page.chart.items.map((row) => ({
    elder: resolveRunes(row, 'elder'),
    younger: resolveRunes(row, 'younger'),
    anglosaxon: resolveRunes(row, 'anglosaxon'),
    note: row.note,
  }));
  return { ...page, chart: { ...page.chart, items } };
}
