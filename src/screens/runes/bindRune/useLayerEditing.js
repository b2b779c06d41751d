import { useState } from 'react';
import { useController } from 'react-hook-form';

import { MAX_LAYER_COUNT } from '../../../constants/bindRune.js';
import { useToast } from '../../../utils/hooks/useToast.js';
import { toggleLayer } from '../../../utils/runes/bindRuneLayers.js';

/** Edits the form's layers. activeLayer is the one that the controls act on, by default the newest. */
export function useLayerEditing(control) {
  const showToast = useToast();
  const { field } = useController({ control, name: 'layers' });
  const [activeRuneId, setActiveRuneId] = useState(null);
  const layers = field.value;

  function toggleRune(runeId) {
    const nextLayers = toggleLayer(layers, runeId);
    if (nextLayers.length <= MAX_LAYER_COUNT) {
      field.onChange(nextLayers);
      setActiveRuneId(runeId);
    } else {
      showToast(`The stave holds ${MAX_LAYER_COUNT} runes. Remove one to add another.`, {
        icon: 'information-circle',
      });
    }
  }

  function replaceLayer(changedLayer) {
    field.onChange(
      layers.map((layer) => (layer.runeId === changedLayer.runeId ? changedLayer : layer)),
    );
  }

  return {
    layers,
    activeLayer: layers.find((layer) => layer.runeId === activeRuneId) ?? layers.at(-1),
    setActiveRuneId,
    toggleRune,
    replaceLayer,
  };
}
