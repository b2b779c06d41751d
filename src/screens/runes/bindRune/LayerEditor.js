import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BindRuneArtwork } from './BindRuneArtwork.js';
import { LayerControls } from './LayerControls.js';
import { RuneToggle } from './RuneToggle.js';
import { MAX_LAYER_COUNT } from '../../../constants/bindRune.js';
import { MIN_TOUCH_SIZE } from '../../../constants/theme.js';
import { getElderRune } from '../../../utils/runes/getElderRune.js';

const MAX_ARTWORK_SIZE = 340;
// The screen margins, the card's padding and the two columns of controls.
const RESERVED_WIDTH = 156;

/** The live drawing, between a key for each layer and the controls of the active one. */
export function LayerEditor({ layers, activeLayer, onActivate, onChangeLayer }) {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.stage}>
      <View role="radiogroup" aria-label="Rune to adjust" style={styles.column}>
        {layers.map(({ runeId }) => (
          <RuneToggle
            key={runeId}
            role="radio"
            label={`Adjust ${getElderRune(runeId).name}`}
            runeId={runeId}
            isChecked={runeId === activeLayer.runeId}
            onPress={() => onActivate(runeId)}
          />
        ))}
      </View>
      <BindRuneArtwork
        layers={layers}
        size={Math.min(width - RESERVED_WIDTH, MAX_ARTWORK_SIZE)}
        highlightedRuneId={layers.length > 1 ? activeLayer.runeId : null}
      />
      <View style={styles.column}>
        {activeLayer && <LayerControls layer={activeLayer} onChange={onChangeLayer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The picker below must not move when a key is added.
    minHeight: MAX_LAYER_COUNT * MIN_TOUCH_SIZE,
  },
  column: { width: MIN_TOUCH_SIZE },
});
