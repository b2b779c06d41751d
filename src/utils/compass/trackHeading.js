import { unwrapAngle } from './angles.js';
import { computeHeading, getMagnitude } from './computeHeading.js';
import {
  MAX_PITCH_DEGREES,
  PLAUSIBLE_FIELD_RANGE_MICROTESLA,
  STATUS_CHANGE_SAMPLE_COUNT,
} from '../../constants/compass.js';

function getSampleStatus({ magneticField, upVector }) {
  const [minStrength, maxStrength] = PLAUSIBLE_FIELD_RANGE_MICROTESLA;
  const fieldStrength = getMagnitude(magneticField);
  if (fieldStrength < minStrength || fieldStrength > maxStrength) {
    return 'uncalibrated';
  }
  const pitch = (Math.atan2(upVector.y, Math.hypot(upVector.x, upVector.z)) * 180) / Math.PI;
  return Math.abs(pitch) > MAX_PITCH_DEGREES ? 'tilted' : 'ready';
}

/**
 * Folds a sensor sample into the previous result, which is null at first. Returns { heading, status },
 * where heading is continuous (359 is followed by 361) and status is ready, uncalibrated or tilted.
 */
export function trackHeading(previous, sample) {
  const heading = computeHeading(sample.magneticField, sample.upVector);
  const status = getSampleStatus(sample);
  if (!previous) {
    return { heading, status, mismatchCount: 0 };
  }
  const mismatchCount = status === previous.status ? 0 : previous.mismatchCount + 1;
  const hasStatusChanged = mismatchCount >= STATUS_CHANGE_SAMPLE_COUNT;
  return {
    heading: unwrapAngle(heading, previous.heading),
    status: hasStatusChanged ? status : previous.status,
    mismatchCount: hasStatusChanged ? 0 : mismatchCount,
  };
}
