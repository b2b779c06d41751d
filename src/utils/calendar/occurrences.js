// An event is an observance or a user event. An occurrence is one date of it:
// { event, startDate, endDate, isApproximate, relatedEvents }. A range is { firstDate, lastDate }.
import { getObservanceStart } from './dateRules.js';
import { getAnniversary, getYear, listYears } from './gregorianDates.js';
import { addDays } from './localDate.js';
import { USER_TRADITION } from '../../constants/calendar.js';
import { CALENDAR_TRADITIONS } from '../../constants/settings.js';

export function isUserEvent(event) {
  return event.tradition === USER_TRADITION;
}

export function isEventShown(event, enabledTraditions) {
  return isUserEvent(event) || (!event.isMuted && enabledTraditions.includes(event.tradition));
}

export function getOccurrenceKey({ event, startDate }) {
  return `${event.id}/${startDate}`;
}

/** The years of astroDates that range needs: a cycle can begin in the year before and end in the year after. */
export function listRequiredAstroYears({ firstDate, lastDate }) {
  return listYears(getYear(firstDate) - 2, getYear(lastDate) + 1);
}

function listUserEventOccurrences(event, years) {
  const dates = event.repeatsYearly
    ? years
        .map((year) => getAnniversary(event.startDate, year))
        .filter((date) => date >= event.startDate)
    : [event.startDate];
  return dates.map((date) => ({ event, startDate: date, endDate: date, relatedEvents: [] }));
}

function listObservanceOccurrences(event, years, context) {
  return [years[0] - 1, ...years].map((year) => {
    const { startDate, isApproximate } = getObservanceStart(event, year, context);
    const endDate = event.durationDays > 1 ? addDays(startDate, event.durationDays - 1) : startDate;
    return { event, startDate, endDate, isApproximate, relatedEvents: [] };
  });
}

/** Every occurrence of events that overlaps range, event by event. context is { astroDates, hemisphere }. */
export function expandEvents(events, { firstDate, lastDate }, context) {
  const years = listYears(getYear(firstDate), getYear(lastDate));
  return events
    .flatMap((event) =>
      isUserEvent(event)
        ? listUserEventOccurrences(event, years)
        : listObservanceOccurrences(event, years, context),
    )
    .filter(({ startDate, endDate }) => endDate >= firstDate && startDate <= lastDate);
}

/** By date; within a day, the chosen calendar's tradition, the other traditions, then user events by time. */
function sortOccurrences(occurrences, calendarSystem) {
  const traditionOrder = [calendarSystem, ...CALENDAR_TRADITIONS, USER_TRADITION];
  return occurrences
    .map((occurrence) => {
      const { tradition, time } = occurrence.event;
      return {
        occurrence,
        key: `${occurrence.startDate}${traditionOrder.indexOf(tradition)}${time ?? ''}`,
      };
    })
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ occurrence }) => occurrence);
}

/** Versions of one feast that start on the same day become the relatedEvents of the first. */
export function mergeSharedFeasts(occurrences) {
  const occurrencesByKey = new Map();
  for (const occurrence of occurrences) {
    const { event, startDate } = occurrence;
    const key = event.feastGroup
      ? `group:${event.feastGroup}/${startDate}`
      : getOccurrenceKey(occurrence);
    if (occurrencesByKey.has(key)) {
      occurrencesByKey.get(key).relatedEvents.push(event);
    } else {
      occurrencesByKey.set(key, occurrence);
    }
  }
  return [...occurrencesByKey.values()];
}

/** What the user sees in range, in order. settings has calendarSystem, enabledTraditions and hemisphere. */
export function listOccurrences({ events, astroDates, settings }, range) {
  const { calendarSystem, enabledTraditions, hemisphere } = settings;
  const shownEvents = events.filter((event) => isEventShown(event, enabledTraditions));
  return mergeSharedFeasts(
    sortOccurrences(expandEvents(shownEvents, range, { astroDates, hemisphere }), calendarSystem),
  );
}
