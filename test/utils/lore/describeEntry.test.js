import {
  getEntryOverline,
  listDistinctCitations,
  listOtherNames,
  listRelatedEntries,
} from '../../../src/utils/lore/describeEntry.js';

test.each([
  ['god', 'giant', 'Norse · Giants'],
  ['creature', 'beast', 'Norse · Creature'],
  ['prayer', 'rite', 'Norse · Rites'],
  ['name', 'female', 'Female name · Old Norse'],
])('describes type %s with category %s as "%s"', (type, category, expected) => {
  expect(getEntryOverline({ type, category, tradition: 'norse' })).toBe(expected);
});

test('lists each other name once, the English one first', () => {
  expect(
    listOtherNames({ title: 'Þórr', englishName: 'Thor', altNames: ['Véurr', 'Thor', 'Þórr'] }),
  ).toEqual(['Thor', 'Véurr']);
});

test('keeps the first passage of a chapter that is cited twice', () => {
  const citations = ['21/2', '21/4'].map((passageId) => ({
    passageId,
    citation: 'Gylfaginning 21',
  }));

  expect(listDistinctCitations(citations)).toEqual([citations[0]]);
});

test('leaves kin and opponents out of the related entries', () => {
  const linkedEntries = [{ id: 'sif' }, { id: 'jormungandr' }, { id: 'mjolnir' }];

  expect(
    listRelatedEntries({
      linkedEntries,
      kin: [{ entryId: 'sif' }],
      ragnarokOpponents: [{ id: 'jormungandr' }],
    }),
  ).toEqual([{ id: 'mjolnir' }]);
});
