import { useCalendarSettings } from './useCalendarSettings.js';
import { useRuntimeQuery } from './useQuery.js';
import { loadCalendarDay } from '../database/calendarRepository.js';

/** A query whose data is the result of buildCalendarDay, for the user's calendar and settings. */
export function useCalendarDay(localDate) {
  return useRuntimeQuery(loadCalendarDay, localDate, useCalendarSettings());
}
