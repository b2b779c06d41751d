import { MoonPhase } from 'astronomy-engine';
import { assert, property } from 'fast-check';

import { getMoonPhase } from '../../../src/utils/calendar/getMoonPhase.js';
import { addDays, getLocalDate } from '../../../src/utils/calendar/localDate.js';
import { buildAstroDates, localDateArbitrary } from '../../support/calendarData.js';
import { describeInMainTimeZones } from '../../support/timeZones.js';

describeInMainTimeZones(() => {
  test.each([
    ['newMoon', 'New moon'],
    ['fullMoon', 'Full moon'],
  ])('names exactly the local days of each %s', (kind, name) => {
    const dates = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));
    const expectedDates = buildAstroDates(2027)
      .filter((astroDate) => astroDate.kind === kind)
      .map(({ time }) => getLocalDate(time))
      .filter((date) => date.startsWith('2027'));

    expect(dates.filter((date) => getMoonPhase(date).name === name)).toEqual(expectedDates);
  });

  test('stays within a day of the true phase at noon', () => {
    assert(
      property(localDateArbitrary, (localDate) => {
        const difference = Math.abs(
          getMoonPhase(localDate).cycleFraction - MoonPhase(new Date(`${localDate}T12:00`)) / 360,
        );
        expect(Math.min(difference, 1 - difference)).toBeLessThan(1 / 29.5);
      }),
    );
  });

  test.each([
    ['2027-01-11', 'Waxing crescent'],
    ['2027-01-19', 'Waxing gibbous'],
    ['2027-01-26', 'Waning gibbous'],
    ['2027-02-03', 'Waning crescent'],
  ])('calls %s "%s"', (localDate, name) => {
    expect(getMoonPhase(localDate).name).toBe(name);
  });
});
