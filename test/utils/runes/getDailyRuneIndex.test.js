import { addDays } from '../../../src/utils/calendar/localDate.js';
import { getDailyRuneIndex } from '../../../src/utils/runes/getDailyRuneIndex.js';

const indexes = Array.from({ length: 365 }, (_, dayIndex) =>
  getDailyRuneIndex(addDays('2027-01-01', dayIndex)),
);

test('gives each index from 0 to 23 within a year', () => {
  expect(new Set(indexes)).toEqual(new Set(Array(24).keys()));
});

test('rarely follows the futhark order from one day to the next', () => {
  const successorCount = indexes.filter(
    (index, dayIndex) => index === (indexes[dayIndex - 1] + 1) % 24,
  ).length;

  expect(successorCount).toBeLessThan(30);
});
