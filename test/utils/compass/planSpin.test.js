import * as fc from 'fast-check';

import { ELDER_FUTHARK } from '../../../src/constants/elderFuthark.js';
import { getRuneIndexAtAngle, normalizeAngle } from '../../../src/utils/compass/angles.js';
import { measureSwipe, planSpin } from '../../../src/utils/compass/planSpin.js';

const spinArbitrary = fc.record({
  startAngle: fc.double({ min: -1e6, max: 1e6, noNaN: true }),
  runeId: fc.constantFrom(...ELDER_FUTHARK.map((rune) => rune.id)),
  direction: fc.constantFrom(1, -1),
  strength: fc.double({ min: 0, max: 1, noNaN: true }),
});

function assertForEverySpin(checkPlan) {
  const property = fc.property(spinArbitrary, (spin) => checkPlan(planSpin(spin), spin));
  fc.assert(property, { numRuns: 1000 });
}

test('the resting angle is the middle of the drawn rune’s sector', () => {
  assertForEverySpin(({ restingAngle }, { runeId }) => {
    expect(ELDER_FUTHARK[getRuneIndexAtAngle(restingAngle)].id).toBe(runeId);
    expect(normalizeAngle(restingAngle) % 15).toBe(0);
  });
});

test('a spin lasts 2 to 4 seconds', () => {
  assertForEverySpin(({ durationMs }) => {
    expect(durationMs).toBeGreaterThanOrEqual(2000);
    expect(durationMs).toBeLessThanOrEqual(4000);
  });
});

test('the needle makes at least two turns in the given direction', () => {
  assertForEverySpin(({ restingAngle }, { startAngle, direction }) => {
    expect(Math.round((restingAngle - startAngle) * direction)).toBeGreaterThanOrEqual(720);
  });
});

test.each([
  ['right along the top', { x: 150, y: 20, velocityX: 900, velocityY: 0 }, 1],
  ['right along the bottom', { x: 150, y: 280, velocityX: 900, velocityY: 0 }, -1],
  ['down the right side', { x: 280, y: 150, velocityX: 0, velocityY: 900 }, 1],
  ['down the left side', { x: 20, y: 150, velocityX: 0, velocityY: 900 }, -1],
])('a swipe %s turns the needle with the finger', (_name, swipe, expectedDirection) => {
  expect(measureSwipe(swipe, 300).direction).toBe(expectedDirection);
});

test('the strength of a swipe is at most 1', () => {
  expect(measureSwipe({ x: 0, y: 0, velocityX: 20_000, velocityY: 0 }, 300).strength).toBe(1);
});
