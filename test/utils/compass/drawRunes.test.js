import * as fc from 'fast-check';

import { drawRunes } from '../../../src/utils/compass/drawRunes.js';
import { listRuneReadings } from '../../../src/utils/database/compassRepository.js';
import { createFakeRandom } from '../../fakes/random.js';
import { getContentDatabase } from '../../support/databases.js';

let runes;

beforeAll(async () => {
  runes = await listRuneReadings(getContentDatabase());
});

function drawRepeatedly(runeCount) {
  const { getRandomNumber } = createFakeRandom();
  return Array.from({ length: 1000 }, () => drawRunes(runes, runeCount, getRandomNumber)).flat();
}

test('each of the 24 runes has its own reading', () => {
  expect(new Set(runes.map((rune) => rune.reading)).size).toBe(24);
});

test('each rune takes an equal share of the random range', () => {
  const runeIds = Array.from(
    { length: 2400 },
    (_, index) => drawRunes(runes, 1, () => (index + 0.5) / 2400)[0].runeId,
  );

  const counts = runes.map(({ id }) => runeIds.filter((runeId) => runeId === id).length);

  expect(counts).toEqual(Array(24).fill(100));
});

test('a cast has three different runes', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const cast = drawRunes(runes, 3, createFakeRandom(seed).getRandomNumber);

      expect(new Set(cast.map((rune) => rune.runeId)).size).toBe(3);
    }),
  );
});

test('a single rune is never reversed', () => {
  expect(drawRepeatedly(1).filter((rune) => rune.isReversed)).toEqual([]);
});

test('a cast reverses every rune but the nine symmetrical ones', () => {
  const reversedIds = drawRepeatedly(3).flatMap((rune) => (rune.isReversed ? rune.runeId : []));

  const uprightIds = runes.map(({ id }) => id).filter((id) => !reversedIds.includes(id));

  expect(uprightIds).toEqual(
    ['gebo', 'hagalaz', 'nauthiz', 'isa', 'jera', 'eihwaz', 'sowilo', 'ingwaz', 'dagaz'].map(
      (name) => `elder-${name}`,
    ),
  );
});
