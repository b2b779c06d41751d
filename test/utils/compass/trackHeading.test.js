import * as fc from 'fast-check';

import { trackHeading } from '../../../src/utils/compass/trackHeading.js';
import { buildFlatField, FACE_UP } from '../../fakes/heading.js';

const MAGNET_SAMPLE = { magneticField: { x: 0, y: 20, z: -300 }, upVector: FACE_UP };

function buildSample(heading) {
  return { magneticField: buildFlatField(heading), upVector: FACE_UP };
}

function trackSamples(samples) {
  return samples.reduce(trackHeading, null);
}

test('the heading never turns more than 180° in one sample', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(359), { minLength: 1 }), fc.nat(359), (headings, nextHeading) => {
      const previous = trackSamples(headings.map(buildSample));

      const current = trackHeading(previous, buildSample(nextHeading));

      expect(Math.abs(current.heading - previous.heading)).toBeLessThan(180.001);
    }),
  );
});

test('a brief disturbance does not ask for calibration', () => {
  expect(trackSamples([buildSample(0), ...Array(4).fill(MAGNET_SAMPLE)]).status).toBe('ready');
});

test('a lasting disturbance asks for calibration', () => {
  const samples = [buildSample(0), ...Array(5).fill(MAGNET_SAMPLE)];

  expect(trackSamples(samples).status).toBe('uncalibrated');
});

test('a field of zero asks for calibration', () => {
  const sample = { magneticField: { x: 0, y: 0, z: 0 }, upVector: FACE_UP };

  expect(trackSamples([sample]).status).toBe('uncalibrated');
});

test('an upright phone is reported as tilted', () => {
  const sample = { magneticField: { x: 0, y: -40, z: -20 }, upVector: { x: 0, y: 1, z: 0 } };

  expect(trackSamples([sample]).status).toBe('tilted');
});
