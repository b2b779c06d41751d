import { SEASON_KINDS } from '../../../src/constants/calendar.js';
import { describeDateRule, getObservanceStart } from '../../../src/utils/calendar/dateRules.js';
import { getYear } from '../../../src/utils/calendar/gregorianDates.js';
import { getLocalDate } from '../../../src/utils/calendar/localDate.js';
import { buildAstroDates } from '../../support/calendarData.js';
import { readFixtureRows } from '../../support/readFixtureRows.js';
import { describeInMainTimeZones } from '../../support/timeZones.js';

// The fixture's second column is for Berlin, whose clocks agree with Oslo's.
const SEASON_COLUMNS = { 'America/Los_Angeles': 1, 'Europe/Oslo': 2, 'Pacific/Auckland': 3 };

function getStartDate(rule, year, hemisphere = 'north') {
  return getObservanceStart({ rule }, year, { astroDates: buildAstroDates(year), hemisphere })
    .startDate;
}

function getSeasonRule(kind) {
  const month = Object.keys(SEASON_KINDS).find((key) => SEASON_KINDS[key] === kind);
  return `${kind.endsWith('Solstice') ? 'solstice' : 'equinox'}:${month}`;
}

describeInMainTimeZones((timeZone) => {
  test('puts each solstice and equinox from 2024 to 2035 on its local date', () => {
    const rows = readFixtureRows('calendar/seasonDates');

    expect(rows.map(([kind, date]) => getStartDate(getSeasonRule(kind), getYear(date)))).toEqual(
      rows.map((row) => row[SEASON_COLUMNS[timeZone]]),
    );
  });

  test('puts the four lunar feasts on the local dates of their reference full moons', () => {
    const rows = readFixtureRows('calendar/lunarFeasts');

    expect(
      rows.map(([year]) =>
        [1, 3, 4, -3].map((position) => getStartDate(`lunation_full_moon:${position}`, year - 1)),
      ),
    ).toEqual(rows.map(([_year, ...instants]) => instants.map(getLocalDate)));
  });

  test('counts lunations from the June solstice in the southern hemisphere', () => {
    expect(getStartDate('lunation_full_moon:1', 2027, 'south')).toBe(
      getLocalDate('2027-07-18T15:45Z'),
    );
  });

  test.each([
    ['fixed:12-24', 2027, '2027-12-24'],
    ['misseri:thorri+0', 2023, '2024-01-26'],
    ['misseri:gormanudur-2', 2027, '2027-10-21'],
    ['last_weekday:07:sunday', 2027, '2027-07-25'],
    ['last_weekday:07:sunday', 2033, '2033-07-31'],
  ])('resolves %s in the cycle of %i to %s', (rule, year, expectedDate) => {
    expect(getStartDate(rule, year)).toBe(expectedDate);
  });
});

test.each([
  ['fixed:02-01', '1 February every year'],
  ['equinox:march', 'The day of the March equinox, in your time zone'],
  ['misseri:goa-1', 'The day before Gói, in the Old Icelandic calendar'],
  ['misseri:harpa+42', '42 days after the start of Harpa, in the Old Icelandic calendar'],
  [
    'lunation_full_moon:-3',
    'The full moon that follows the third new moon before the December solstice',
  ],
  ['last_weekday:07:sunday', 'The last Sunday of July'],
])('describes %s in plain words', (rule, expectedText) => {
  expect(describeDateRule({ rule }, 'north')).toBe(expectedText);
});

test('describes the southern rule in the southern hemisphere', () => {
  expect(describeDateRule({ rule: 'fixed:11-01', southernRule: 'fixed:05-01' }, 'south')).toBe(
    '1 May every year',
  );
});

test.each([
  [2025, '2025-07-07'],
  [2026, '2026-07-06'],
  [2027, '2027-07-05'],
])('a working_day rule for 5 July %i gives %s', (year, startDate) => {
  expect(getObservanceStart({ rule: 'working_day:07-05' }, year, {})).toEqual({ startDate });
});
