import { SearchMoonPhase, Seasons } from 'astronomy-engine';

import { computeAstroDates } from '../../../src/utils/calendar/astro.js';
import { listYears } from '../../../src/utils/calendar/gregorianDates.js';
import { MS_PER_DAY } from '../../../src/utils/calendar/localDate.js';

const TOLERANCE_MS = 3 * 60_000;
const SEASON_FIELDS = {
  marchEquinox: 'mar_equinox',
  juneSolstice: 'jun_solstice',
  septEquinox: 'sep_equinox',
  decSolstice: 'dec_solstice',
};
const ALL_DATES = listYears(1900, 2100).flatMap(computeAstroDates);
const MOON_DATES = ALL_DATES.filter(({ kind }) => !SEASON_FIELDS[kind]);

test('times all 804 solstices and equinoxes from 1900 to 2100 within 3 minutes of astronomy-engine', () => {
  const errors = ALL_DATES.filter(({ kind }) => SEASON_FIELDS[kind]).map(({ kind, instant }) =>
    Math.abs(instant - Seasons(instant.getUTCFullYear())[SEASON_FIELDS[kind]].date),
  );

  expect(errors).toHaveLength(804);
  expect(Math.max(...errors)).toBeLessThan(TOLERANCE_MS);
});

test('times every new and full moon from 1900 to 2100 within 3 minutes of astronomy-engine', () => {
  const errors = MOON_DATES.map(({ kind, instant }) =>
    Math.abs(
      instant -
        SearchMoonPhase(kind === 'newMoon' ? 0 : 180, new Date(instant - MS_PER_DAY), 2).date,
    ),
  );

  expect(Math.max(...errors)).toBeLessThan(TOLERANCE_MS);
});

test('neither skips nor repeats a moon between years', () => {
  const gapsInDays = MOON_DATES.slice(1).map(
    ({ instant }, index) => (instant - MOON_DATES[index].instant) / MS_PER_DAY,
  );

  expect(Math.min(...gapsInDays)).toBeGreaterThan(13.5);
  expect(Math.max(...gapsInDays)).toBeLessThan(16);
});

test('rejects a year that is not an integer', () => {
  expect(() => computeAstroDates(NaN)).toThrow('year must be an integer, received NaN');
});
