import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { SPACING } from '../../constants/theme.js';

export function FeatureRow({ emblem, color, title, description }) {
  return (
    <View style={styles.row}>
      <EmblemBadge name={emblem} color={color} />
      <View style={styles.text}>
        <AppText preset="cardTitle">{title}</AppText>
        <AppText preset="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 350,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
  },
  text: { flex: 1 },
});
