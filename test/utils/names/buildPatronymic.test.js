import * as fc from 'fast-check';

import { buildPatronymic } from '../../../src/utils/names/buildPatronymic.js';
import { readFixtureRows } from '../../support/readFixtureRows.js';

const REFERENCE_ROWS = readFixtureRows('patronymics').map(([name, sex, ...surnames]) => [
  name,
  sex === 'male' ? 'father' : 'mother',
  ...surnames,
]);

function buildBothForms(parentName, parentType) {
  return ['son', 'daughter'].map((childType) =>
    buildPatronymic({ parentName, parentType, childType }),
  );
}

test.each(REFERENCE_ROWS)('%s, a %s, gives %s and %s', (name, parentType, ...expected) => {
  expect(buildBothForms(name, parentType)).toEqual(expected);
});

test.each([
  ['capitals', (name) => name.toUpperCase()],
  ['lower case with stray spaces', (name) => `  ${name.toLowerCase()}\u00a0\n`],
  ['decomposed accents', (name) => name.normalize('NFD')],
  ['ǫ for ö', (name) => name.replace('ö', 'ǫ').replace('Ö', 'Ǫ')],
])('gives the same surnames for names typed in %s', (_description, respellName) => {
  const surnames = REFERENCE_ROWS.map(([name, parentType]) =>
    buildBothForms(respellName(name), parentType),
  );

  expect(surnames).toEqual(REFERENCE_ROWS.map((row) => row.slice(2)));
});

test.each([
  ['Freyr', 'father', 'Freysson'],
  ['Angantýr', 'father', 'Angantýsson'],
  ['Baldr', 'father', 'Baldrsson'],
  ['Njörðr', 'father', 'Njarðarson'],
  ['Eyvindr', 'father', 'Eyvindarson'],
  ['Búi', 'father', 'Búason'],
  ['Bjørn', 'father', 'Bjarnarson'],
  ['Ólafur', 'father', 'Ólafsson'],
  ['Sigurður', 'father', 'Sigurðarson'],
  ['Arthur', 'father', 'Arthursson'],
  ['Alistair', 'father', 'Alistairsson'],
  ['Quinn', 'father', 'Quinnsson'],
  ['Kai', 'father', 'Kaisson'],
  ['Leo', 'father', 'Leosson'],
  ['Jesse', 'father', 'Jesson'],
  ['karl-örn', 'father', 'Karl-Arnarson'],
  ['Unnr', 'mother', 'Unnarson'],
  ['Sigríður', 'mother', 'Sigríðarson'],
  ['Ólöf', 'mother', 'Ólafarson'],
  ['Hervör', 'mother', 'Hervararson'],
  ['Þorkatla', 'mother', 'Þorkötluson'],
  ['Sif', 'mother', 'Sifjarson'],
])('%s, a %s, gives %s', (parentName, parentType, expected) => {
  expect(buildPatronymic({ parentName, parentType, childType: 'son' })).toBe(expected);
});

test.each([
  [{ parentName: ' ' }, /parentName must not be blank/],
  [{ parentType: 'uncle' }, /parentType .* received uncle/],
  [{ childType: 'niece' }, /childType .* received niece/],
])('rejects %j', (overrides, expectedMessage) => {
  const inputs = { parentName: 'Jón', parentType: 'father', childType: 'son', ...overrides };

  expect(() => buildPatronymic(inputs)).toThrow(expectedMessage);
});

test('keeps a capital stem before the ending, and never ends in three s’s', () => {
  const nameArbitrary = fc.string({ unit: fc.constantFrom(...'aeiouylnrsdðöýk'), minLength: 1 });
  fc.assert(
    fc.property(nameArbitrary, fc.constantFrom('father', 'mother'), (name, parentType) => {
      const [son, daughter] = buildBothForms(name, parentType);
      expect(son).toMatch(/^[A-ZÐÖÝ].*son$/);
      expect(son).not.toMatch(/ssson$/i);
      expect(daughter).toBe(son.replace(/son$/, 'dóttir'));
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['Sigurdur', 'father', 'Sigurdarson'],
  ['Erlendur', 'father', 'Erlendsson'],
  ['Thorfinn', 'father', 'Thorfinnsson'],
  ['Signy', 'mother', 'Signyjarson'],
  ['Alda', 'mother', 'Ölduson'],
])('inflects the unaccented spelling %s (%s) as %s', (parentName, parentType, expected) => {
  expect(buildPatronymic({ parentName, parentType, childType: 'son' })).toBe(expected);
});
