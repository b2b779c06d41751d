import { StyleSheet, View } from 'react-native';

import { Emblem } from './Emblem.js';
import { applyOpacity } from '../../utils/applyOpacity.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

/** An emblem, or children in its place, on a tinted disc. color is a theme token. */
export function EmblemBadge({ name, color = 'accent', size = 46, children }) {
  const tint = useTheme().colors[color];
  const discStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: applyOpacity(tint, 0.13),
    borderColor: applyOpacity(tint, 0.4),
  };
  return (
    <View aria-hidden style={[styles.disc, discStyle]}>
      {children ?? <Emblem name={name} color={color} size={Math.round(size * 0.6)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
