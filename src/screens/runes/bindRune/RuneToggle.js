import { StyleSheet, View } from 'react-native';

import { ElderRuneGlyph } from '../../../components/artwork/ElderRuneGlyph.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADII } from '../../../constants/theme.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';

export const TOGGLE_INSET = 2.5;

/** A checkbox or radio button that shows a rune. The gap between keys is part of the touch target. */
export function RuneToggle({ runeId, isChecked, style, ...touchableProps }) {
  const { colors } = useTheme();
  const faceColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable aria-checked={isChecked} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.face, faceColors]}>
        <ElderRuneGlyph runeId={runeId} size={22} color={isChecked ? 'onAccent' : 'textPrimary'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: TOGGLE_INSET },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.small,
  },
});
