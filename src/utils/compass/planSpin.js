import { normalizeAngle } from './angles.js';
import {
  FULL_STRENGTH_SWIPE_SPEED,
  SECTOR_ANGLE,
  SPIN_DURATION_RANGE_MS,
  SPIN_TURN_RANGE,
} from '../../constants/compass.js';
import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';

function interpolateRange([min, max], fraction) {
  return Math.round(min + (max - min) * fraction);
}

/** The angle of the middle of a rune's sector. */
export function getRuneAngle(runeId) {
  return ELDER_FUTHARK.findIndex((rune) => rune.id === runeId) * SECTOR_ANGLE;
}

/**
 * The motion that brings the needle to rest on runeId. direction is 1 for clockwise or -1, and
 * strength runs from 0 to 1; neither has any effect on the rune.
 */
export function planSpin({ startAngle, runeId, direction, strength }) {
  const partialTurn = normalizeAngle(direction * (getRuneAngle(runeId) - startAngle));
  const fullTurns = 360 * interpolateRange(SPIN_TURN_RANGE, strength);
  return {
    restingAngle: Math.round(startAngle + direction * (fullTurns + partialTurn)),
    durationMs: interpolateRange(SPIN_DURATION_RANGE_MS, strength),
  };
}

/** The { direction, strength } of a swipe that ends at (x, y) on a dial of dialSize. */
export function measureSwipe({ x, y, velocityX, velocityY }, dialSize) {
  const torque = (x - dialSize / 2) * velocityY - (y - dialSize / 2) * velocityX;
  return {
    direction: torque < 0 ? -1 : 1,
    strength: Math.min(1, Math.hypot(velocityX, velocityY) / FULL_STRENGTH_SWIPE_SPEED),
  };
}
