import { assert, constantFrom, property, record, string } from 'fast-check';

import { ENTRY_SECTIONS } from '../../../src/constants/entries.js';
import { listEntries } from '../../../src/utils/database/entryRepository.js';
import {
  applyFacets,
  findMatchingEntries,
  groupEntries,
} from '../../../src/utils/lore/filterEntries.js';
import { getContentDatabase } from '../../support/databases.js';

function listSection(name) {
  return listEntries(getContentDatabase(), ENTRY_SECTIONS[name].types);
}

test.each(Object.keys(ENTRY_SECTIONS))('puts every entry of %s under one heading', async (name) => {
  const entries = await listSection(name);

  const groups = groupEntries(entries, ENTRY_SECTIONS[name].facets.at(-1));

  expect(groups.flatMap((group) => group.items)).toHaveLength(entries.length);
});

test('groups Á with A, and Þ, Æ and Ö last', () => {
  const names = ['Ölvir', 'Æsa', 'Þóra', 'Ása', 'Yngvi'].map((title) => ({ title }));

  const groups = groupEntries(names, ENTRY_SECTIONS.names.facets[1]);

  expect(groups.map((group) => group.label)).toEqual(['A', 'Y', 'Þ', 'Æ', 'Ö']);
});

test('returns at least one entry for every combination of chips', async () => {
  const entries = await listSection('gods');
  const { facets } = ENTRY_SECTIONS.gods;
  const selections = record(
    Object.fromEntries(
      facets.map(({ field, labels }) => [field, constantFrom(undefined, ...Object.keys(labels))]),
    ),
  );

  assert(
    property(selections, (selection) => {
      expect(applyFacets(entries, facets, selection).entries).not.toHaveLength(0);
    }),
  );
});

test.each([
  ['thor', 'Þórr'],
  ['  ÞÓRR ', 'Þórr'],
  ['Óðinn'.normalize('NFD'), 'Óðinn'],
  ['Odin’s', 'Óðinn'],
  ['freya', 'Freyja'],
  ['hel', 'Hel'],
  ['god thunder defender', 'Þórr'],
])('ranks the best match of "%s" first: %s', async (text, expectedTitle) => {
  expect(findMatchingEntries(await listSection('gods'), text)[0].title).toBe(expectedTitle);
});

test('returns null for text without words', () => {
  assert(
    property(string({ unit: constantFrom(...' %_"*(\n') }), (text) => {
      expect(findMatchingEntries([], text)).toBeNull();
    }),
  );
});
