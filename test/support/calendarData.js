import { date } from 'fast-check';

import { getContentDatabase, openEmptyUserDatabase } from './databases.js';
import { USER_TRADITION } from '../../src/constants/calendar.js';
import { DEFAULT_SETTINGS } from '../../src/constants/settings.js';
import { computeAstroDates } from '../../src/utils/calendar/astro.js';
import { getLookaheadRange } from '../../src/utils/calendar/buildCalendarDay.js';
import { listRequiredAstroYears } from '../../src/utils/calendar/occurrences.js';
import { listObservances } from '../../src/utils/database/observanceRepository.js';

export const localDateArbitrary = date({
  min: new Date('1900-01-01'),
  max: new Date('2100-12-31'),
  noInvalidDate: true,
}).map((instant) => instant.toISOString().slice(0, 10));

/** The astronomy for any day of year and its lookahead. */
export function buildAstroDates(year) {
  return listRequiredAstroYears({
    firstDate: `${year}-01-01`,
    lastDate: getLookaheadRange(`${year}-12-31`).lastDate,
  })
    .flatMap(computeAstroDates)
    .map(({ kind, instant }) => ({ kind, time: instant.getTime() }));
}

export function buildUserEvent(fields) {
  return {
    id: 'supper',
    tradition: USER_TRADITION,
    title: 'Supper',
    description: '',
    startDate: '2027-01-20',
    time: null,
    repeatsYearly: false,
    isReminderOn: false,
    reminderOffsetDays: 0,
    ...fields,
  };
}

export function buildCalendar(events, year, settings) {
  return {
    events,
    astroDates: buildAstroDates(year),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

export async function listRealObservances() {
  return listObservances({
    contentDatabase: getContentDatabase(),
    userDatabase: await openEmptyUserDatabase(),
  });
}
