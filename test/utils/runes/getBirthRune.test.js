import * as fc from 'fast-check';

import { getBirthRune } from '../../../src/utils/runes/getBirthRune.js';
import { localDateArbitrary } from '../../support/calendarData.js';
import { readFixtureRows } from '../../support/readFixtureRows.js';

const HALF_MONTH_ROWS = readFixtureRows('birthRunes').map(([name, startDay, endDay]) => ({
  runeId: `elder-${name.toLowerCase()}`,
  startDay,
  endDay,
}));

test.each(HALF_MONTH_ROWS)(
  '$runeId runs from $startDay to $endDay',
  ({ runeId, startDay, endDay }) => {
    expect(getBirthRune(`1990-${startDay}`).runeId).toBe(runeId);
    expect(getBirthRune(`1990-${endDay}`).runeId).toBe(runeId);
  },
);

test('gives Tiwaz for 29 February', () => {
  expect(getBirthRune('2000-02-29').runeId).toBe('elder-tiwaz');
});

test('describes the half-month that crosses New Year', () => {
  expect(getBirthRune('1985-01-01').periodText).toBe('28 December to 12 January');
});

test('gives every day the one rune whose half-month contains it', () => {
  fc.assert(
    fc.property(localDateArbitrary, (birthDate) => {
      const monthDay = birthDate.slice(5);
      const matchingRows = HALF_MONTH_ROWS.filter(({ startDay, endDay }) =>
        startDay < endDay
          ? monthDay >= startDay && monthDay <= endDay
          : monthDay >= startDay || monthDay <= endDay,
      );
      expect(matchingRows.map(({ runeId }) => runeId)).toEqual([getBirthRune(birthDate).runeId]);
    }),
    { numRuns: 3000 },
  );
});
