import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable.js';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** With onPress, the card is a button and needs a label. */
export function Card({ borderColor = 'border', style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors[borderColor] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.large, borderWidth: 1, borderRadius: RADII.card },
});
