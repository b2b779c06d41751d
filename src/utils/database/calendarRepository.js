import { loadAstroDates } from './astroRepository.js';
import {
  getObservanceDetails,
  listObservances,
  updateObservancePreferences,
} from './observanceRepository.js';
import { getUserEvent, listUserEvents, updateUserEventReminder } from './userEventRepository.js';
import { buildCalendarDay, getLookaheadRange } from '../calendar/buildCalendarDay.js';
import { buildCalendarMonth, getMonthRange } from '../calendar/buildCalendarMonth.js';
import { getNextOccurrencesRange, listNextOccurrences } from '../calendar/nextOccurrences.js';
import { isUserEvent, listRequiredAstroYears } from '../calendar/occurrences.js';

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

export async function loadCalendarMonth(runtime, month, settings) {
  return buildCalendarMonth(await loadCalendar(runtime, getMonthRange(month), settings), month);
}

async function getObservance(runtime, observanceId) {
  const [details, observances] = await Promise.all([
    getObservanceDetails(runtime.contentDatabase, observanceId),
    listObservances(runtime),
  ]);
  if (!details) {
    return null;
  }
  const otherVersions = observances.filter(
    ({ id, feastGroup }) => feastGroup && feastGroup === details.feastGroup && id !== observanceId,
  );
  return { ...details, ...observances.find(({ id }) => id === observanceId), otherVersions };
}

async function loadNextOccurrences(runtime, event, fromDate, hemisphere) {
  const astroYears = isUserEvent(event)
    ? []
    : listRequiredAstroYears(getNextOccurrencesRange(fromDate));
  return listNextOccurrences(event, fromDate, {
    astroDates: await loadAstroDates(runtime, astroYears),
    hemisphere,
  });
}

/**
 * Resolves to { event, occurrence, laterOccurrences, occurrencesFromToday }, or null if there is no such event.
 * occurrence is the one that starts on date, or else the next one.
 */
export async function loadEvent(runtime, { eventId, date, today, hemisphere }) {
  const event =
    (await getUserEvent(runtime.userDatabase, eventId)) ?? (await getObservance(runtime, eventId));
  if (!event) {
    return null;
  }
  const occurrencesFromToday = await loadNextOccurrences(runtime, event, today, hemisphere);
  const occurrencesFromDate = date
    ? await loadNextOccurrences(runtime, event, date, hemisphere)
    : [];
  const [occurrence, ...laterOccurrences] =
    date && occurrencesFromDate[0].startDate === date ? occurrencesFromDate : occurrencesFromToday;
  return { event, occurrence, laterOccurrences, occurrencesFromToday };
}

/**
 * changes holds isReminderOn, reminderOffsetDays or, for an observance, isMuted. The versions of a shared
 * feast appear as one card, so they change together.
 */
export async function updateEventPreference(runtime, event, changes) {
  const { userDatabase, services } = runtime;
  const currentTime = services.clock.getCurrentTime();
  if (isUserEvent(event)) {
    return updateUserEventReminder(userDatabase, event.id, changes, currentTime);
  }
  const isVersion = ({ id, feastGroup }) =>
    event.feastGroup ? feastGroup === event.feastGroup : id === event.id;
  const observanceIds = (await listObservances(runtime)).filter(isVersion).map(({ id }) => id);
  return updateObservancePreferences(userDatabase, observanceIds, changes, currentTime);
}
