import { array, assert, boolean, constantFrom, integer, property, record } from 'fast-check';

import { RESCHEDULE_PROMPT } from '../../../src/constants/reminders.js';
import { addDays } from '../../../src/utils/calendar/localDate.js';
import { planReminders } from '../../../src/utils/calendar/planReminders.js';
import { buildCalendar, buildUserEvent } from '../../support/calendarData.js';
import { describeInMainTimeZones, describeInTimeZone } from '../../support/timeZones.js';

const CURRENT_TIME = '2027-01-11T09:41';

function planEvents(eventFields, settings) {
  const events = eventFields.map((fields, index) =>
    buildUserEvent({ id: `event-${index}`, isReminderOn: true, ...fields }),
  );
  return planReminders(buildCalendar(events, 2027, settings), new Date(CURRENT_TIME));
}

function listTriggerTimes(...planArguments) {
  return planEvents(...planArguments).map(({ triggerTime }) => new Date(triggerTime));
}

function buildDailyEvents(eventCount) {
  return Array.from({ length: eventCount }, (_, index) => ({
    startDate: addDays('2027-01-11', eventCount - index),
  }));
}

describeInMainTimeZones(() => {
  test('reminds of an event without a time at notifyHour, less the offset', () => {
    expect(listTriggerTimes([{ reminderOffsetDays: 3 }], { notifyHour: 7 })).toEqual([
      new Date('2027-01-17T07:00'),
    ]);
  });

  test.each(['2027-03-16', '2027-03-30', '2027-04-06'])(
    'keeps the clock time of an event on %s across a daylight saving change',
    (startDate) => {
      expect(listTriggerTimes([{ startDate, time: '19:30', reminderOffsetDays: 7 }])).toEqual([
        new Date(`${addDays(startDate, -7)}T19:30`),
      ]);
    },
  );

  test('does not schedule a reminder whose time has passed', () => {
    expect(
      planEvents([
        { startDate: '2027-01-11' },
        { startDate: '2027-01-11', time: '09:41' },
        { startDate: '2027-01-13', reminderOffsetDays: 3 },
      ]),
    ).toEqual([]);
  });

  test('schedules next year for a yearly event whose reminder has just passed', () => {
    expect(
      listTriggerTimes([{ startDate: '2020-01-13', repeatsYearly: true, reminderOffsetDays: 3 }]),
    ).toEqual([new Date('2028-01-10T09:00')]);
  });

  test('does not schedule beyond 12 months', () => {
    expect(planEvents([{ startDate: '2028-01-12' }])).toEqual([]);
  });

  test('schedules the soonest 60 of 100 occurrences, then the prompt to open the app', () => {
    const plan = planEvents(buildDailyEvents(100));

    expect(plan).toHaveLength(61);
    expect([plan[0].data.date, plan[59].data.date]).toEqual(['2027-01-12', '2027-03-12']);
    expect(plan[60]).toMatchObject(RESCHEDULE_PROMPT);
    expect(plan[60].triggerTime).toBeGreaterThan(plan[59].triggerTime);
  });

  test('plans distinct future reminders in time order, within the iOS limit', () => {
    const eventArbitrary = record({
      startDate: integer({ min: -400, max: 400 }).map((dayCount) =>
        addDays('2027-01-11', dayCount),
      ),
      time: constantFrom(null, '00:00', '02:30', '23:59'),
      repeatsYearly: boolean(),
      reminderOffsetDays: integer({ min: 0, max: 7 }),
    });
    assert(
      property(array(eventArbitrary, { maxLength: 150, size: 'max' }), (eventFields) => {
        const plan = planEvents(eventFields);
        const times = plan.map(({ triggerTime }) => triggerTime);
        expect(plan.length).toBeLessThanOrEqual(61);
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        expect(times).toEqual([...times].sort((first, second) => first - second));
        expect(Math.min(...times)).toBeGreaterThan(Date.parse(CURRENT_TIME));
      }),
      { numRuns: 30 },
    );
  });
});

describeInTimeZone('Europe/Oslo', () => {
  test('moves a time that daylight saving skips to the next hour', () => {
    expect(listTriggerTimes([{ startDate: '2027-03-28', time: '02:30' }])).toEqual([
      new Date('2027-03-28T03:30+02:00'),
    ]);
  });
});

test('adds no prompt when exactly 60 reminders fit', () => {
  expect(planEvents(buildDailyEvents(60))).toHaveLength(60);
});

test('says when the event is', () => {
  expect(planEvents([{ time: '19:00', reminderOffsetDays: 1 }])).toMatchObject([
    { title: 'Supper', body: 'Tomorrow at 19:00' },
  ]);
});

test('identifies the occurrence for a tap', () => {
  expect(planEvents([{}])).toMatchObject([{ data: { eventId: 'event-0', date: '2027-01-20' } }]);
});

test.each([
  ['without a reminder', { isReminderOn: false }, {}],
  ['that is muted', { isMuted: true }, {}],
  ['whose tradition is off', {}, { enabledTraditions: ['celtic'] }],
])('skips an observance %s', (_description, fields, settings) => {
  const observance = { tradition: 'norse', rule: 'solstice:december', durationDays: 1 };

  expect(planEvents([observance])).toHaveLength(1);
  expect(planEvents([{ ...observance, ...fields }], settings)).toEqual([]);
});
