import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { MAX_OFFSET } from '../../../constants/bindRune.js';
import { SPACING } from '../../../constants/theme.js';
import { getTwigs, isMirrorSymmetric } from '../../../utils/runes/bindRuneGeometry.js';
import { moveLayer } from '../../../utils/runes/bindRuneLayers.js';
import { getElderRune } from '../../../utils/runes/getElderRune.js';

function LayerButton({ icon, caption, color = 'textPrimary', ...touchableProps }) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} color={color} />
      <AppText isCompact preset="small" color={color}>
        {caption}
      </AppText>
    </Touchable>
  );
}

/** Moves and mirrors layer, and passes the changed layer to onChange. */
export function LayerControls({ layer, onChange }) {
  const { runeId, isMirrored, offset } = layer;
  const { name } = getElderRune(runeId);
  const isMovable = getTwigs(runeId).length > 0;
  return (
    <View style={styles.controls}>
      <LayerButton
        label={`Move ${name} up`}
        caption="Up"
        icon="arrow-up"
        isDisabled={!isMovable || offset <= -MAX_OFFSET}
        onPress={() => onChange(moveLayer(layer, -1))}
      />
      <LayerButton
        role="switch"
        label={`Mirror ${name}`}
        caption="Mirror"
        icon="swap-horizontal"
        color={isMirrored ? 'accent' : 'textPrimary'}
        aria-checked={isMirrored}
        isDisabled={isMirrorSymmetric(runeId)}
        onPress={() => onChange({ ...layer, isMirrored: !isMirrored })}
      />
      <LayerButton
        label={`Move ${name} down`}
        caption="Down"
        icon="arrow-down"
        isDisabled={!isMovable || offset >= MAX_OFFSET}
        onPress={() => onChange(moveLayer(layer, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.large },
  button: { alignItems: 'center', justifyContent: 'center' },
});
