import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** facts is [{ label, value }]. Facts without a value are left out. */
export function FactTable({ facts }) {
  const { colors } = useTheme();
  const knownFacts = facts.filter((fact) => fact.value);
  if (knownFacts.length === 0) {
    return null;
  }
  return (
    <Card style={styles.table}>
      {knownFacts.map(({ label, value }, index) => (
        <View
          key={label}
          style={[styles.row, index > 0 && { borderTopWidth: 1, borderColor: colors.border }]}
        >
          <AppText isCompact preset="caption" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          <AppText style={styles.value}>{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: SPACING.tiny },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.small, paddingVertical: 10 },
  label: { width: 88 },
  value: { flex: 1 },
});
