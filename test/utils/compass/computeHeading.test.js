import * as fc from 'fast-check';

import { formatHeading, unwrapAngle } from '../../../src/utils/compass/angles.js';
import { computeHeading } from '../../../src/utils/compass/computeHeading.js';
import { buildFlatField, FACE_UP } from '../../fakes/heading.js';

/** The components of vector after the device pitches about its x axis and then rolls about its y axis. */
function tiltVector({ x, y, z }, pitch, roll) {
  const pitchedZ = z * Math.cos(pitch) - y * Math.sin(pitch);
  return {
    x: x * Math.cos(roll) - pitchedZ * Math.sin(roll),
    y: y * Math.cos(pitch) + z * Math.sin(pitch),
    z: x * Math.sin(roll) + pitchedZ * Math.cos(roll),
  };
}

test.each([
  [{ x: 0, y: 20, z: -40 }, 0],
  [{ x: -20, y: 0, z: -40 }, 90],
  [{ x: 0, y: -20, z: -40 }, 180],
  [{ x: 20, y: 0, z: 40 }, 270],
])('a flat phone in the field %j has a heading of %i°', (magneticField, expectedHeading) => {
  expect(computeHeading(magneticField, FACE_UP)).toBe(expectedHeading);
});

test('raising the top edge by 45° leaves the heading at 0°', () => {
  const upVector = { x: 0, y: Math.SQRT1_2, z: Math.SQRT1_2 };

  expect(computeHeading({ x: 0, y: -14.1, z: -42.4 }, upVector)).toBe(0);
});

test('pitch, roll and the length of upVector have no effect on the heading', () => {
  const tiltArbitrary = fc.double({ min: -1.3, max: 1.3, noNaN: true });
  const lengthArbitrary = fc.constantFrom(1, 9.81);
  fc.assert(
    fc.property(
      fc.nat(359),
      tiltArbitrary,
      tiltArbitrary,
      lengthArbitrary,
      (expected, pitch, roll, z) => {
        const heading = computeHeading(
          tiltVector(buildFlatField(expected), pitch, roll),
          tiltVector({ x: 0, y: 0, z }, pitch, roll),
        );

        expect(unwrapAngle(heading, expected)).toBeCloseTo(expected);
      },
    ),
  );
});

test('any vectors give a heading from 0 up to 360', () => {
  const component = fc.double({ min: -500, max: 500, noNaN: true });
  const vector = fc.record({ x: component, y: component, z: component });
  fc.assert(
    fc.property(vector, vector, (magneticField, upVector) => {
      const heading = computeHeading(magneticField, upVector);

      expect(heading).toBeGreaterThanOrEqual(0);
      expect(heading).toBeLessThan(360);
    }),
  );
});

test.each([
  [359.7, '0° N'],
  [-90, '270° W'],
  [405, '45° NE'],
])('a heading of %d is shown as %s', (heading, expectedText) => {
  expect(formatHeading(heading)).toBe(expectedText);
});
