// Angles are in degrees, clockwise from the top. The worklets also run on the UI thread.
import { COMPASS_POINTS, SECTOR_COUNT } from '../../constants/compass.js';

/** Returns the equivalent angle with 0 ≤ angle < 360. */
export function normalizeAngle(angle) {
  'worklet';
  return ((angle % 360) + 360) % 360;
}

/** Sector 0 is centred on the top. */
function getSectorIndex(angle, sectorCount) {
  'worklet';
  return Math.round((normalizeAngle(angle) * sectorCount) / 360) % sectorCount;
}

/** The index in ELDER_FUTHARK of the rune that a needle at angle points to. */
export function getRuneIndexAtAngle(angle) {
  'worklet';
  return getSectorIndex(angle, SECTOR_COUNT);
}

export function formatHeading(heading) {
  'worklet';
  const point = COMPASS_POINTS[getSectorIndex(heading, COMPASS_POINTS.length)];
  return `${normalizeAngle(Math.round(heading))}° ${point}`;
}

/** Returns the equivalent of angle that is nearest to previousAngle, so that a turn takes the shorter way. */
export function unwrapAngle(angle, previousAngle) {
  return previousAngle + normalizeAngle(angle - previousAngle + 180) - 180;
}
