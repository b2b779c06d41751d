import { clampOffset, stackRunes } from './bindRuneGeometry.js';
import { getElderRune } from './getElderRune.js';
import { MAX_OFFSET } from '../../constants/bindRune.js';

/** Layers that put the runes on the stave in order, from the top, without overlap. */
export function arrangeLayers(runeIds) {
  const { slots, totalHeight } = stackRunes(runeIds);
  return slots.map(({ runeId, isMirrored, start, height }) => {
    const fraction = start === 0 ? 0 : start / (totalHeight - height);
    return { runeId, isMirrored, offset: Number(((2 * fraction - 1) * MAX_OFFSET).toFixed(2)) };
  });
}

function isAdjusted(layers) {
  return arrangeLayers(layers.map((layer) => layer.runeId)).some(
    ({ isMirrored, offset }, index) =>
      isMirrored !== layers[index].isMirrored || offset !== layers[index].offset,
  );
}

/** Adds or removes runeId. The other runes are rearranged, unless the user has adjusted any. */
export function toggleLayer(layers, runeId) {
  const previousIds = layers.map((layer) => layer.runeId);
  const runeIds = previousIds.includes(runeId)
    ? previousIds.filter((previousId) => previousId !== runeId)
    : [...previousIds, runeId];
  const keptLayers = isAdjusted(layers) ? layers : [];
  return arrangeLayers(runeIds).map(
    (layer) => keptLayers.find((keptLayer) => keptLayer.runeId === layer.runeId) ?? layer,
  );
}

/** A negative stepCount moves the layer up the stave. */
export function moveLayer(layer, stepCount) {
  return { ...layer, offset: clampOffset(clampOffset(layer.offset) + stepCount) };
}

export function formatRuneNames(layers, separator = ' · ') {
  return layers.map(({ runeId }) => getElderRune(runeId).name).join(separator);
}
