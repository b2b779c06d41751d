import * as fc from 'fast-check';

import { BIND_RUNE_STROKE_WIDTH, FRAME_RADIUS } from '../../../src/constants/bindRune.js';
import { ELDER_FUTHARK } from '../../../src/constants/elderFuthark.js';
import {
  buildBindRuneStrokes,
  isMirrorSymmetric,
} from '../../../src/utils/runes/bindRuneGeometry.js';

const layersArbitrary = fc.uniqueArray(
  fc.record({
    runeId: fc.constantFrom(...ELDER_FUTHARK.map((rune) => rune.id)),
    isMirrored: fc.boolean(),
    // An imported backup can hold any offset.
    offset: fc.oneof(fc.integer({ min: -6, max: 6 }), fc.double({ noNaN: true })),
  }),
  { minLength: 1, maxLength: 5, selector: (layer) => layer.runeId },
);

test('every combination stays inside the frame', () => {
  const property = fc.property(layersArbitrary, (layers) => {
    const radii = buildBindRuneStrokes(layers)
      .flat()
      .map(([x, y]) => Math.hypot(x, y));

    expect(Math.max(...radii) + BIND_RUNE_STROKE_WIDTH / 2).toBeLessThan(FRAME_RADIUS);
  });
  fc.assert(property, { numRuns: 2000 });
});

test('the runes share one stave', () => {
  fc.assert(
    fc.property(layersArbitrary, (layers) => {
      const staves = buildBindRuneStrokes(layers).filter((points) =>
        points.every(([x]) => x === 0),
      );

      expect(staves).toHaveLength(1);
    }),
  );
});

test('mirroring reflects a rune across the stave', () => {
  const layer = { runeId: 'elder-fehu', isMirrored: false, offset: 0 };
  const [, ...twigs] = buildBindRuneStrokes([layer]);

  const [, ...mirroredTwigs] = buildBindRuneStrokes([{ ...layer, isMirrored: true }]);

  expect(mirroredTwigs.flat()).toEqual(twigs.flat().map(([x, y]) => [-x, y]));
});

test('seven runes look the same when mirrored', () => {
  const names = ELDER_FUTHARK.filter(({ id }) => isMirrorSymmetric(id)).map(({ name }) => name);

  expect(names).toEqual(['Gebo', 'Isa', 'Algiz', 'Tiwaz', 'Ingwaz', 'Dagaz', 'Othala']);
});
