import * as fc from 'fast-check';

import { listEntries } from '../../../src/utils/database/entryRepository.js';
import { buildSurname, parseSurnameId } from '../../../src/utils/names/buildSurname.js';
import { getContentDatabase } from '../../support/databases.js';

const INPUTS = { givenName: 'Leifr', parentName: 'Eiríkr', parentType: 'father', childType: 'son' };

function buildWithGivenName(givenName) {
  return buildSurname({ ...INPUTS, givenName });
}

test.each([
  ['  aSTRID ', 'Astrid'],
  ['anne - MARIE', 'Anne-Marie'],
  ['mary   ann', 'Mary Ann'],
  ["d'arcy", 'D’Arcy'],
  ['McKenzie', 'McKenzie'],
  ['a\u0301sa', 'Ása'],
  ['ольга', 'Ольга'],
  ['ნინო', 'ნინო'],
  ['प्रिया', 'प्रिया'],
  ['美', '美'],
])('corrects the given name %j to %s', (typedName, expected) => {
  expect(buildWithGivenName(typedName).givenName).toBe(expected);
});

test.each(['', '  ', '-', 'R2', 'a/b', '😀', 'a'.repeat(31)])(
  'rejects the given name %j',
  (name) => {
    expect(buildWithGivenName(name)).toBeNull();
  },
);

test('counts a decomposed letter once towards the limit of 30', () => {
  expect(buildWithGivenName('o\u0308'.repeat(30)).givenName).toHaveLength(30);
});

test('writes a hyphen as a divider and drops an apostrophe in the runes', () => {
  expect(buildWithGivenName("D'Ann-Li").runes).toBe('ᛏᛅᚾᚾ᛫ᛚᛁ᛫ᛁᛁᚱᛁᚴᛋᛋᚢᚾ');
});

test('gives no runes for a name in another alphabet', () => {
  expect(buildWithGivenName('Ольга').runes).toBeNull();
});

test('builds a surname in runes from every name that can be suggested', async () => {
  const entries = await listEntries(getContentDatabase(), 'name');

  const failedEntries = entries.filter(({ title, category }) => {
    const parentType = category === 'male' ? 'father' : 'mother';
    return !buildSurname({ ...INPUTS, givenName: title, parentName: title, parentType })?.runes;
  });

  expect(failedEntries).toEqual([]);
});

test('restores a surname from its id', () => {
  const nameArbitrary = fc.stringMatching(/^[a-zA-Zþǫé]{1,9}([ '-][a-zA-Z]{1,9})?$/);
  fc.assert(
    fc.property(nameArbitrary, nameArbitrary, (givenName, parentName) => {
      const surname = buildSurname({ ...INPUTS, givenName, parentName });
      expect(parseSurnameId(surname.id)).toEqual(surname);
    }),
  );
});

test.each([undefined, '', 'Leifr', '///', 'Leifr/Eiríkr/uncle/son', 'A/B/father/son/extra'])(
  'returns null for the malformed id %j',
  (surnameId) => {
    expect(parseSurnameId(surnameId)).toBeNull();
  },
);
