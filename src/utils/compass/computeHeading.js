import { normalizeAngle } from './angles.js';

function computeCrossProduct(first, second) {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function getMagnitude({ x, y, z }) {
  return Math.hypot(x, y, z);
}

/**
 * The tilt-compensated magnetic heading of the phone's top edge, with 0 ≤ heading < 360. Both vectors
 * are { x, y, z } in device axes, at any scale; upVector.z is positive when the phone lies face up.
 */
export function computeHeading(magneticField, upVector) {
  const east = computeCrossProduct(magneticField, upVector);
  const north = computeCrossProduct(upVector, east);
  // north is longer than east by the magnitude of upVector.
  const radians = Math.atan2(east.y * getMagnitude(upVector), north.y);
  return normalizeAngle((radians * 180) / Math.PI);
}
