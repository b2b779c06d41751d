import { getMeanPhaseTime, listMoonDates } from './astro.js';
import { getLocalTime } from './getLocalTime.js';
import { FALLBACK_SEASON_DATES } from '../../constants/calendar.js';

/** The fallback for computeAstroDates: fixed local days for the seasons, and mean lunations. */
export function estimateAstroDates(year) {
  const seasonDates = Object.entries(FALLBACK_SEASON_DATES).map(([kind, monthAndDay]) => ({
    kind,
    instant: new Date(getLocalTime(`${year}-${monthAndDay}`, '12:00')),
  }));
  return [...seasonDates, ...listMoonDates(year, getMeanPhaseTime)];
}
