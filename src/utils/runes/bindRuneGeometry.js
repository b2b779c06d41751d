// A layer is { runeId, isMirrored, offset }. A rune's twigs are its strokes other than its stave.
import { getElderRune } from './getElderRune.js';
import { buildStrokePath } from './strokePaths.js';
import {
  MAX_OFFSET,
  MAX_RUNE_SCALE,
  MIN_PAIRED_LAYER_COUNT,
  RUNE_SHIFTS_X,
  STAVE_LENGTH,
  STAVE_OVERHANG,
} from '../../constants/bindRune.js';

const RUNE_HEIGHT = 100;
const SHARED_STAVE = [
  [0, -STAVE_LENGTH / 2],
  [0, STAVE_LENGTH / 2],
];

export function clampOffset(offset) {
  return Math.max(-MAX_OFFSET, Math.min(MAX_OFFSET, offset));
}

/** Isa has none: it is the stave itself. */
export function getTwigs(runeId) {
  const shiftX = RUNE_SHIFTS_X[runeId] ?? 0;
  return getElderRune(runeId)
    .strokes.filter((points) => points.some(([x]) => x !== 0))
    .map((points) => points.map(([x, y]) => [x + shiftX, y]));
}

/** Whether mirroring leaves the rune as it is. */
export function isMirrorSymmetric(runeId) {
  const points = getTwigs(runeId).flat();
  return points.every(([x, y]) => points.some(([otherX, otherY]) => otherX === -x && otherY === y));
}

/** The part of its own height that a rune needs on the stave, in rune units. */
function measureRune(runeId) {
  const points = getTwigs(runeId).flat();
  if (points.length === 0) {
    return { top: 0, height: 0, isOneSided: true };
  }
  const yValues = points.map(([, y]) => y);
  const top = Math.max(0, Math.min(...yValues) - STAVE_OVERHANG);
  const bottom = Math.min(RUNE_HEIGHT, Math.max(...yValues) + STAVE_OVERHANG);
  return { top, height: bottom - top, isOneSided: points.every(([x]) => x >= 0) };
}

/** Stacks the runes from the top down without overlap. Returns the slots and totalHeight, in rune units. */
export function stackRunes(runeIds) {
  const isPairing = runeIds.length >= MIN_PAIRED_LAYER_COUNT;
  let leftEnd = 0;
  let rightEnd = 0;
  const slots = runeIds.map((runeId) => {
    const { height, isOneSided } = measureRune(runeId);
    const isMirrored = isPairing && isOneSided && height > 0 && leftEnd < rightEnd;
    const sideEnd = isMirrored ? leftEnd : rightEnd;
    const start = isOneSided ? sideEnd : Math.max(leftEnd, rightEnd);
    leftEnd = isMirrored || !isOneSided ? start + height : leftEnd;
    rightEnd = isMirrored ? rightEnd : start + height;
    return { runeId, isMirrored, start, height };
  });
  return { slots, totalHeight: Math.max(leftEnd, rightEnd) };
}

/** The twigs of layer, scaled for the bind rune of layers and moved to their position on the stave. */
function positionTwigs({ runeId, isMirrored, offset }, layers) {
  const { totalHeight } = stackRunes(layers.map((layer) => layer.runeId));
  const scaleY = Math.min(MAX_RUNE_SCALE, STAVE_LENGTH / totalHeight);
  // Runes lose less width than height, so that their twigs stay clear of the stave.
  const scaleX = ((scaleY + MAX_RUNE_SCALE) / 2) * (isMirrored ? -1 : 1);
  const { top, height } = measureRune(runeId);
  const centerY = ((clampOffset(offset) / MAX_OFFSET) * (STAVE_LENGTH - height * scaleY)) / 2;
  return getTwigs(runeId).map((points) =>
    points.map(([x, y]) => [x * scaleX, centerY + (y - top - height / 2) * scaleY]),
  );
}

/** The shared stave, then the twigs of each layer. */
export function buildBindRuneStrokes(layers) {
  return [SHARED_STAVE, ...layers.flatMap((layer) => positionTwigs(layer, layers))];
}

/** The path of one rune within the bind rune. */
export function buildLayerPath(layers, runeId) {
  const layer = layers.find((candidate) => candidate.runeId === runeId);
  const twigs = positionTwigs(layer, layers);
  return buildStrokePath(twigs.length > 0 ? twigs : [SHARED_STAVE]);
}
