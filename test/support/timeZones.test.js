import { describeInMainTimeZones } from './timeZones.js';

const JANUARY_OFFSET_HOURS = {
  'America/Los_Angeles': -8,
  'Europe/Oslo': 1,
  'Pacific/Auckland': 13,
};

describeInMainTimeZones((timeZone) => {
  test('gives Date the offset of the named zone', () => {
    expect(new Date('2027-01-11T12:00Z').getTimezoneOffset() / -60).toBe(
      JANUARY_OFFSET_HOURS[timeZone],
    );
  });
});
