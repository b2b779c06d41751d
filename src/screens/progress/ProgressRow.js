import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { SPACING } from '../../constants/theme.js';

export function ProgressRow({ emblem, color, label, value, progress }) {
  return (
    <View style={styles.row}>
      <EmblemBadge name={emblem} color={color} size={38} />
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText>{label}</AppText>
          <AppText preset="caption" color="textSecondary">
            {value}
          </AppText>
        </View>
        <ProgressBar label={label} color={color} progress={progress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  body: { flex: 1, gap: SPACING.tiny },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
