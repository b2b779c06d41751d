import { assert, constantFrom, property } from 'fast-check';

import { CALENDAR_SYSTEMS } from '../../../src/constants/settings.js';
import { ICELANDIC_MONTHS } from '../../../src/constants/traditionalMonths.js';
import { getIcelandicDate } from '../../../src/utils/calendar/getIcelandicDate.js';
import { getYear } from '../../../src/utils/calendar/gregorianDates.js';
import {
  findTraditionalMonth,
  getTraditionalDate,
  listTraditionalMonths,
} from '../../../src/utils/calendar/traditionalMonths.js';
import { buildAstroDates, localDateArbitrary } from '../../support/calendarData.js';
import { readFixtureRows } from '../../support/readFixtureRows.js';
import { describeInMainTimeZones } from '../../support/timeZones.js';

function computeTraditionalDate(calendarSystem, localDate) {
  const months = listTraditionalMonths(
    calendarSystem,
    getYear(localDate),
    buildAstroDates(getYear(localDate)),
  );
  return getTraditionalDate(findTraditionalMonth(months, localDate), localDate);
}

describeInMainTimeZones(() => {
  test('starts each Icelandic month on its reference date', () => {
    const monthStarts = readFixtureRows('calendar/icelandicMonths')
      .flatMap(([_year, ...dates]) =>
        dates.map((date, index) => ({ date, monthName: ICELANDIC_MONTHS[index].name })),
      )
      .filter(({ date }) => date);

    expect(monthStarts.map(({ date }) => getIcelandicDate(date))).toEqual(
      monthStarts.map(({ monthName }) => ({ monthName, dayOfMonth: 1 })),
    );
  });

  test.each([
    ['2027-01-11', 'Mörsugr', 20],
    ['2027-07-24', 'Aukanætr', 4],
    ['2027-07-25', 'Heyannir', 1],
    ['2029-07-28', 'Sumarauki', 7],
    ['2024-01-25', 'Mörsugr', 30],
  ])('converts %s to %s %i', (localDate, monthName, dayOfMonth) => {
    expect(getIcelandicDate(localDate)).toEqual({ monthName, dayOfMonth });
  });

  test.each([
    ['anglosaxon', 'angloSaxonMonths'],
    ['celtic', 'colignyMonths'],
  ])('starts each %s month on its reference date', (calendarSystem, fixtureName) => {
    const rows = readFixtureRows(`calendar/${fixtureName}`);

    expect(
      rows.map(([_year, _name, date]) => computeTraditionalDate(calendarSystem, date)),
    ).toEqual(rows.map(([_year, monthName]) => ({ monthName, dayOfMonth: 1 })));
  });

  test('gives every date a named month and a day from 1 to 30', () => {
    assert(
      property(
        constantFrom(...CALENDAR_SYSTEMS),
        localDateArbitrary,
        (calendarSystem, localDate) => {
          const { monthName, dayOfMonth } = computeTraditionalDate(calendarSystem, localDate);
          expect(monthName).toEqual(expect.any(String));
          expect(dayOfMonth).toBeGreaterThanOrEqual(1);
          expect(dayOfMonth).toBeLessThanOrEqual(30);
        },
      ),
    );
  });
});
