import { listDetails } from '../../src/utils/database/queryDetails.js';
import { getContentDatabase } from '../support/databases.js';

const database = getContentDatabase();

test.each([
  ["entry WHERE type = 'god'", 190],
  ["entry WHERE category = 'giant'", 40],
  ["entry WHERE category = 'valkyrie'", 20],
  ["entry WHERE type = 'god' AND tradition = 'celtic'", 45],
  ["entry WHERE type = 'god' AND tradition IN ('anglosaxon', 'germanic')", 20],
  ["entry WHERE type = 'creature'", 90],
  ["entry WHERE type = 'creature' AND tradition IN ('celtic', 'anglosaxon')", 25],
  ["entry WHERE type = 'hero'", 40],
  ["entry WHERE type = 'realm'", 30],
  ["entry WHERE type = 'artefact'", 25],
  ["entry WHERE type = 'concept'", 35],
  ["entry WHERE type = 'name'", 500],
  ["entry WHERE type = 'meditation'", 15],
  ["entry WHERE type = 'prayer'", 25],
  ["observance WHERE tradition != 'wiccan'", 55],
  ['quiz_question', 600],
])('%s has at least %i rows', async (source, minRowCount) => {
  const { rowCount } = await database.getFirstAsync(`SELECT count(*) AS rowCount FROM ${source}`);

  expect(rowCount).toBeGreaterThanOrEqual(minRowCount);
});

test('no two major figures share an emblem', async () => {
  const sharedEmblems = await database.getAllAsync(
    'SELECT emblem, group_concat(id) AS ids FROM entry WHERE is_major GROUP BY emblem HAVING count(*) > 1',
  );

  expect(sharedEmblems).toEqual([]);
});

test('the Ragnarök opponents are the six pairs that the sources give, on both sides', async () => {
  const entries = await listDetails(database, 'SELECT details FROM entry');
  const expectedPairs = [
    ['odin', 'fenrir'],
    ['vidarr', 'fenrir'],
    ['thor', 'jormungandr'],
    ['freyr', 'surtr'],
    ['tyr', 'garmr'],
    ['heimdallr', 'loki'],
  ];

  const pairs = entries.flatMap((entry) =>
    entry.ragnarokOpponents.map((opponent) => [entry.id, opponent.id]),
  );

  expect(pairs.sort()).toEqual(
    expectedPairs
      .flatMap(([god, foe]) => [
        [god, foe],
        [foe, god],
      ])
      .sort(),
  );
});

test.each(['runes', 'gods', 'creatures', 'realms'])(
  'the longest option is right in under a third of the %s questions',
  async (topic) => {
    const questions = await listDetails(
      database,
      'SELECT details FROM quiz_question WHERE topic = ?',
      [topic],
    );

    const guessable = questions.filter(({ answer, wrongAnswers }) =>
      wrongAnswers.every((option) => option.length < answer.length),
    );

    expect(guessable.length / questions.length).toBeLessThan(1 / 3);
  },
);
