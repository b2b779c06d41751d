import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { SPACING } from '../constants/theme.js';
import { useIsLargeText } from '../utils/hooks/useIsLargeText.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** facts is [{ label, value }], where value is a string or an element. Facts without a value are left out. */
export function FactTable({ facts }) {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const knownFacts = facts.filter((fact) => fact.value);
  if (knownFacts.length === 0) {
    return null;
  }
  return (
    <Card style={styles.table}>
      {knownFacts.map(({ label, value }, index) => (
        <View
          key={label}
          style={[
            !isStacked && styles.row,
            index > 0 && { borderTopWidth: 1, borderColor: colors.border },
          ]}
        >
          <AppText
            isCompact
            preset="caption"
            color="textSecondary"
            style={[styles.label, !isStacked && styles.labelColumn]}
          >
            {label}
          </AppText>
          <View style={!isStacked && styles.valueColumn}>
            {isValidElement(value) ? value : <AppText style={styles.text}>{value}</AppText>}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: SPACING.tiny },
  row: { flexDirection: 'row', gap: SPACING.small },
  label: { paddingTop: SPACING.medium },
  labelColumn: { width: 88, paddingBottom: SPACING.medium },
  valueColumn: { flex: 1 },
  text: { paddingVertical: 11 },
});
