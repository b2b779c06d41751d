import { buildCalendarDay, getLookaheadRange } from '../calendar/buildCalendarDay.js';
import { listRequiredAstroYears } from '../calendar/occurrences.js';
import { loadAstroDates } from './astroRepository.js';
import { listObservances } from './observanceRepository.js';
import { listUserEvents } from './userEventRepository.js';

/** Resolves to { events, astroDates, settings }: all that the pure calendar functions need for range. */
export async function loadCalendar(runtime, range, settings) {
  const [observances, userEvents, astroDates] = await Promise.all([
    listObservances(runtime),
    listUserEvents(runtime.userDatabase, range),
    loadAstroDates(runtime, listRequiredAstroYears(range)),
  ]);
  return { events: [...observances, ...userEvents], astroDates, settings };
}

export async function loadCalendarDay(runtime, localDate, settings) {
  return buildCalendarDay(
    await loadCalendar(runtime, getLookaheadRange(localDate), settings),
    localDate,
  );
}
