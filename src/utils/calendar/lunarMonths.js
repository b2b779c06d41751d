// astroDates is [{ kind, time, isApproximate }] in time order, as loadAstroDates returns it.
import { getDateOfDayNumber, MS_PER_DAY } from './localDate.js';
import {
  ANGLO_SAXON_LEAP_MONTH,
  ANGLO_SAXON_MONTHS,
  COLIGNY_MONTHS,
} from '../../constants/traditionalMonths.js';

const FIRST_CRESCENT_DELAY_MS = 1.5 * MS_PER_DAY;

// A lunar month starts on the same date everywhere.
function getUtcDate(time) {
  return getDateOfDayNumber(Math.floor(time / MS_PER_DAY));
}

function listNewMoons(astroDates, startTime, endTime) {
  return astroDates.filter(
    ({ kind, time }) => kind === 'newMoon' && time >= startTime && time < endTime,
  );
}

export function findNextAstroDate(astroDates, kind, startTime) {
  return astroDates.find((astroDate) => astroDate.kind === kind && astroDate.time >= startTime);
}

export function findSeason(astroDates, kind, year) {
  return findNextAstroDate(astroDates, kind, Date.UTC(year, 0));
}

/** The 12 or 13 new moons from the midwinter solstice of startYear to the next one. */
export function listLunarYearNewMoons(astroDates, startYear, hemisphere) {
  const kind = hemisphere === 'south' ? 'juneSolstice' : 'decSolstice';
  return listNewMoons(
    astroDates,
    findSeason(astroDates, kind, startYear).time,
    findSeason(astroDates, kind, startYear + 1).time,
  );
}

/** Returns [{ name, startDate, isApproximate }]. The year can start in the December before. */
export function listAngloSaxonMonths(year, astroDates) {
  const newMoons = listLunarYearNewMoons(astroDates, year - 1, 'north');
  const isLeapYear = newMoons.length === ANGLO_SAXON_MONTHS.length;
  const names = ANGLO_SAXON_MONTHS.filter((name) => isLeapYear || name !== ANGLO_SAXON_LEAP_MONTH);
  return newMoons.map(({ time, isApproximate }, index) => ({
    name: names[index],
    startDate: getUtcDate(time + FIRST_CRESCENT_DELAY_MS),
    isApproximate,
  }));
}

/** Returns [{ name, startDate, isApproximate }] for the year that starts in October of startYear. */
export function listColignyMonths(startYear, astroDates) {
  const newMoons = listNewMoons(
    astroDates,
    Date.parse(`${startYear}-10-01`),
    Date.parse(`${startYear + 1}-10-01`),
  );
  return newMoons.map(({ time, isApproximate }, index) => ({
    name: COLIGNY_MONTHS[index],
    startDate: getUtcDate(time),
    isApproximate,
  }));
}
