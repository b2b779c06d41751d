import { computePhaseTime, getMeanLunation, getPhaseKind } from './astro.js';
import { getLocalTime } from './getLocalTime.js';
import { getLocalDate } from './localDate.js';
import { MOON_PHASE_NAMES } from '../../constants/calendar.js';

// Half a day, as a fraction of a lunation.
const QUARTER_TOLERANCE = 0.017;

function getIntermediatePhaseName(cycleFraction) {
  const isWaxing = cycleFraction < 0.5;
  const distanceFromNew = isWaxing ? cycleFraction : 1 - cycleFraction;
  if (Math.abs(distanceFromNew - 0.25) < QUARTER_TOLERANCE) {
    return isWaxing ? MOON_PHASE_NAMES.firstQuarter : MOON_PHASE_NAMES.lastQuarter;
  }
  if (distanceFromNew < 0.25) {
    return isWaxing ? MOON_PHASE_NAMES.waxingCrescent : MOON_PHASE_NAMES.waningCrescent;
  }
  return isWaxing ? MOON_PHASE_NAMES.waxingGibbous : MOON_PHASE_NAMES.waningGibbous;
}

/** Returns { cycleFraction, name }. cycleFraction is exactly 0 on the local day of a new moon, and 0.5 on that of a full moon. */
export function getMoonPhase(localDate) {
  const noonTime = getLocalTime(localDate, '12:00');
  const nearestLunation = Math.round(getMeanLunation(noonTime) * 2) / 2;
  const nearestTime = computePhaseTime(nearestLunation);
  if (getLocalDate(nearestTime) === localDate) {
    return {
      cycleFraction: Math.abs(nearestLunation % 1),
      name: MOON_PHASE_NAMES[getPhaseKind(nearestLunation)],
    };
  }
  const step = noonTime > nearestTime ? 0.5 : -0.5;
  const adjacentTime = computePhaseTime(nearestLunation + step);
  const lunation =
    nearestLunation + (step * (noonTime - nearestTime)) / (adjacentTime - nearestTime);
  const cycleFraction = lunation - Math.floor(lunation);
  return { cycleFraction, name: getIntermediatePhaseName(cycleFraction) };
}
