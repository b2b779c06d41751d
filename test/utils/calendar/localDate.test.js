import { getMsUntilNextDay } from '../../../src/utils/calendar/localDate.js';
import { describeInTimeZone } from '../../support/timeZones.js';

describeInTimeZone('America/Santiago', () => {
  test('counts to the next day during the hour that daylight saving repeats before midnight', () => {
    expect(getMsUntilNextDay(new Date('2027-04-04T03:30Z'))).toBe(30 * 60_000);
  });
});
