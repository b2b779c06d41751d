import { StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { RADII } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** color and background are theme tokens. */
export function IconButton({ icon, color, background, size = 23, style, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
