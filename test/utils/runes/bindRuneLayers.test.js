import * as fc from 'fast-check';

import { MAX_OFFSET } from '../../../src/constants/bindRune.js';
import { ELDER_FUTHARK } from '../../../src/constants/elderFuthark.js';
import { arrangeLayers, moveLayer, toggleLayer } from '../../../src/utils/runes/bindRuneLayers.js';

const RUNE_IDS = ELDER_FUTHARK.map((rune) => rune.id);
const runeIdsArbitrary = fc.shuffledSubarray(RUNE_IDS, { minLength: 1, maxLength: 5 });

test('an arrangement keeps every offset in range', () => {
  fc.assert(
    fc.property(runeIdsArbitrary, (runeIds) => {
      const distances = arrangeLayers(runeIds).map((layer) => Math.abs(layer.offset));

      expect(Math.max(...distances)).toBeLessThanOrEqual(MAX_OFFSET);
    }),
  );
});

test('adding runes one at a time arranges them all', () => {
  fc.assert(
    fc.property(runeIdsArbitrary, (runeIds) => {
      expect(runeIds.reduce(toggleLayer, [])).toEqual(arrangeLayers(runeIds));
    }),
  );
});

test('adding a rune keeps the user’s adjustments', () => {
  const [first, second] = arrangeLayers(['elder-fehu', 'elder-gebo']);
  const adjustedLayers = [moveLayer(first, 2), second];

  expect(toggleLayer(adjustedLayers, 'elder-algiz').slice(0, 2)).toEqual(adjustedLayers);
});

test('an offset that is out of range moves from the end of the stave', () => {
  expect(moveLayer({ offset: 900 }, -1).offset).toBe(MAX_OFFSET - 1);
});
