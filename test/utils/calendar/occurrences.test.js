import { assert, constantFrom, property } from 'fast-check';

import { buildCalendarDay } from '../../../src/utils/calendar/buildCalendarDay.js';
import {
  describeCountdown,
  formatDateRange,
} from '../../../src/utils/calendar/describeOccurrence.js';
import { getYear } from '../../../src/utils/calendar/gregorianDates.js';
import { listNextOccurrences } from '../../../src/utils/calendar/nextOccurrences.js';
import { getOccurrenceKey } from '../../../src/utils/calendar/occurrences.js';
import {
  buildCalendar,
  buildUserEvent,
  listRealObservances,
  localDateArbitrary,
} from '../../support/calendarData.js';
import { describeInMainTimeZones, describeInTimeZone } from '../../support/timeZones.js';

let observances;
beforeAll(async () => {
  observances = await listRealObservances();
});

function buildDay(localDate, settings, events = observances) {
  return buildCalendarDay(buildCalendar(events, getYear(localDate), settings), localDate);
}

function listIds(...dayArguments) {
  return buildDay(...dayArguments).occurrences.map(({ event }) => event.id);
}

describeInMainTimeZones(() => {
  test('moves a yearly event from 29 February to the 28th in common years only', () => {
    const event = buildUserEvent({ startDate: '2024-02-29', repeatsYearly: true });

    const [first, second] = listNextOccurrences(event, '2027-01-11');

    expect([first.startDate, second.startDate]).toEqual(['2027-02-28', '2028-02-29']);
  });

  test('does not repeat a yearly event before its first date', () => {
    expect(listIds('2026-01-20', {}, [buildUserEvent({ repeatsYearly: true })])).toEqual([]);
  });

  test('lists a feast on each of its days and no longer', () => {
    const dates = ['2027-06-02', '2027-06-03', '2027-06-06', '2027-06-07'];

    expect(dates.map((date) => listIds(date).includes('fardagar'))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('finds every observance exactly once per date within the lookahead of any day', () => {
    assert(
      property(localDateArbitrary, constantFrom('north', 'south'), (localDate, hemisphere) => {
        const day = buildDay(localDate, { hemisphere });
        const occurrences = [...day.occurrences, ...day.laterOccurrences];
        const ids = occurrences.flatMap(({ event, relatedEvents }) =>
          [event, ...relatedEvents].map(({ id }) => id),
        );
        expect(new Set(ids).size).toBe(observances.length);
        expect(new Set(occurrences.map(getOccurrenceKey)).size).toBe(occurrences.length);
      }),
      { numRuns: 40 },
    );
  });
});

describeInTimeZone('America/Los_Angeles', () => {
  test('puts Yule 2027 on 21 December', () => {
    expect(listIds('2027-12-21')).toEqual(['yule']);
  });
});

describeInTimeZone('Europe/Oslo', () => {
  test('puts Yule 2027 on 22 December, with the other versions of the feast merged into it', () => {
    const { occurrences } = buildDay('2027-12-22');

    expect(occurrences.map(({ event }) => event.id)).toEqual(['yule']);
    expect(occurrences[0].relatedEvents.map(({ id }) => id)).toEqual([
      'alban-arthan',
      'sabbat-yule',
    ]);
  });

  test('selects the primary event of a shared feast from the tradition of the chosen calendar', () => {
    expect(listIds('2027-12-22', { calendarSystem: 'celtic' })).toEqual(['alban-arthan']);
  });

  test('leaves out the traditions that are switched off', () => {
    expect(listIds('2027-12-22', { enabledTraditions: ['wiccan'] })).toEqual(['sabbat-yule']);
  });

  test('moves a quarter day in the south but not a local custom of the same feast', () => {
    expect(listIds('2027-11-01', { hemisphere: 'south' })).toContain('beltane');
    expect(listIds('2027-05-01', { hemisphere: 'south' })).toContain('calan-mai');
  });
});

test('orders the events of a day by time, all-day events first', () => {
  const events = [
    buildUserEvent({ id: 'evening', time: '19:00' }),
    buildUserEvent({ id: 'morning', time: '08:30' }),
    buildUserEvent({ id: 'all-day' }),
  ];

  expect(listIds('2027-01-20', {}, events)).toEqual(['all-day', 'morning', 'evening']);
});

test.each([
  ['2027-01-11', 'In 11 days'],
  ['2027-01-21', 'Tomorrow'],
  ['2027-01-23', 'Day 2 of 3'],
  ['2027-01-30', '8 days ago'],
])('on %s describes a feast of 22 to 24 January as "%s"', (today, expectedText) => {
  const occurrence = { event: { durationDays: 3 }, startDate: '2027-01-22', endDate: '2027-01-24' };

  expect(describeCountdown(occurrence, today)).toBe(expectedText);
});

test.each([
  ['2027-01-22', '2027-01-24', '22–24 January 2027'],
  ['2029-06-28', '2029-07-11', '28 June – 11 July 2029'],
  ['2026-12-23', '2027-01-21', '23 December 2026 – 21 January 2027'],
])(
  'formats %s to %s without repeating a shared month or year',
  (startDate, endDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
  },
);
