import * as fc from 'fast-check';

import { searchContent } from '../../../src/utils/database/searchRepository.js';
import { groupSearchResults } from '../../../src/utils/search/groupSearchResults.js';
import { getContentDatabase } from '../../support/databases.js';

const search = (query) => searchContent(getContentDatabase(), query);

async function listTitles(query, group) {
  return (await search(query))
    .filter((result) => result.group === group)
    .map((result) => result.title);
}

test.each([
  ['tyr', 'entry', 'Týr'],
  ['thor', 'entry', 'Þórr'],
  ['odin', 'entry', 'Óðinn'],
  ['othin', 'entry', 'Óðinn'],
  ['aesir', 'entry', 'Æsir'],
  ['voluspa', 'work', 'Völuspá'],
  ['njord', 'entry', 'Njörðr'],
  ['freya', 'entry', 'Freyja'],
  ['thors hammer', 'entry', 'Mjölnir'],
  ['thrymskvitha', 'work', 'Þrymskviða'],
  ['havamal cattle die', 'passage', 'Hávamál 76'],
  ['Odin’s', 'entry', 'Óðinn'],
  ['fehu', 'rune', 'Fehu'],
  ['yule', 'observance', 'Yule'],
])('"%s" is first in the %s group as %s', async (query, group, expectedTitle) => {
  expect((await listTitles(query, group))[0]).toBe(expectedTitle);
});

test('"hel" ranks Hel above Helgi', async () => {
  const titles = await listTitles('hel', 'entry');

  expect(titles.indexOf('Hel')).toBe(0);
  expect(titles.indexOf('Helgi')).toBeGreaterThan(titles.lastIndexOf('Hel'));
});

test('"hel" ranks passages with Hel above passages with only "helmet"', async () => {
  const passages = (await search('hel')).filter((result) => result.group === 'passage');

  expect(passages.filter((passage) => /\bHel\b/.test(passage.body))).toHaveLength(50);
});

test.each([
  'havamal 77',
  'Háv 77',
  '  HÁVAMÁL   77 ',
  'havamal77',
  'Hávamál, stanza 77',
  'havamal:77',
])('"%s" has as its first result Hávamál 77', async (query) => {
  const [firstSection] = groupSearchResults(await search(query));

  expect(firstSection.results[0].targetId).toBe('poetic-edda/havamal/77');
});

test.each([
  ['gylfaginning 21', 'prose-edda/gylfaginning/21/1'],
  ['gylf 21.2', 'prose-edda/gylfaginning/21/2'],
  ['havamal 76-77', 'poetic-edda/havamal/76'],
  ['stanza 77 havamal', 'poetic-edda/havamal/77'],
  ['Vsp. 45', 'poetic-edda/voluspa/45'],
  ['volsunga 18', 'volsunga-saga/volsunga-saga/18/1'],
  ['Guðrúnarkviða II 4', 'poetic-edda/gudrunarkvida-2/4'],
])('"%s" refers to %s', async (query, passageId) => {
  expect((await search(query))[0].targetId).toBe(passageId);
});

test('a reference past the last stanza finds nothing', async () => {
  expect(await listTitles('havamal 165', 'reference')).toEqual([]);
});

test.each(["Odin's", 'Anglo-Saxon', '"wolf', 'wolf OR'])(
  '%s has results despite its punctuation',
  async (query) => {
    expect(await search(query)).not.toEqual([]);
  },
);

test.each(['__', '%%', 'zz%', 'w_lf'])('%s is not a wildcard pattern', async (query) => {
  expect(await search(query)).toEqual([]);
});

test('a result contains every word of the query', async () => {
  const passages = (await search('cattle die')).filter((result) => result.group === 'passage');

  expect(passages.map((passage) => passage.title)).toContain('Hávamál 76');
  expect(passages.filter(({ body }) => !/cattle/i.test(body) || !/\bdie/i.test(body))).toEqual([]);
});

test('100% gives the same results as 100', async () => {
  expect(await search('100%')).toEqual(await search('100'));
});

test('a quoted line is listed before entries that only share its words', async () => {
  const [firstSection] = groupSearchResults(await search('cattle die'));

  expect(firstSection.results[0].title).toBe('Hávamál 76');
});

test('a group has at most 50 results', async () => {
  expect(await listTitles('th', 'passage')).toHaveLength(50);
});

test('any text can be searched without an error', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (query) => {
      expect(await search(query)).toEqual(expect.any(Array));
    }),
  );
});
