import { awardXp, getTotalXp } from '../../../src/utils/database/xpRepository.js';
import { openEmptyUserDatabase } from '../../support/databases.js';

const MONDAY = new Date('2027-01-11T23:50');
const TUESDAY = new Date('2027-01-12T00:10');

function awardMany(database, reason, currentTime) {
  return Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      awardXp(database, { reason, refKey: `${currentTime}-${index}` }, currentTime),
    ),
  );
}

test('awards a chapter once under a double tap', async () => {
  const database = await openEmptyUserDatabase();
  const award = { reason: 'chapterRead', refKey: 'chapter-1' };

  const results = await Promise.all([
    awardXp(database, award, MONDAY),
    awardXp(database, award, MONDAY),
  ]);

  expect(results.map((result) => result.points)).toEqual([10, 0]);
});

test.each([
  ['compassSpin', 5],
  ['noteCreated', 9],
])('caps %s at %i XP a day', async (reason, expectedXp) => {
  const database = await openEmptyUserDatabase();

  await awardMany(database, reason, MONDAY);

  expect(await getTotalXp(database)).toBe(expectedXp);
});

test('resets the cap at local midnight', async () => {
  const database = await openEmptyUserDatabase();

  await awardMany(database, 'compassSpin', MONDAY);
  await awardMany(database, 'compassSpin', TUESDAY);

  expect(await getTotalXp(database)).toBe(10);
});
