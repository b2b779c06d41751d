import { StyleSheet, View } from 'react-native';

import { COLUMN_WEIGHTS, DescentRow } from './DescentRow.js';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';

const COLUMNS = [
  { script: 'younger', runeCount: 16 },
  { script: 'elder', runeCount: 24 },
  { script: 'anglosaxon', runeCount: 33 },
];

/** Each Elder rune stands between what it became in Scandinavia and in England. */
export function DescentChart({ items }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.chart}>
      <View style={styles.header}>
        {COLUMNS.map(({ script, runeCount }) => (
          <View key={script} style={[styles.column, { flex: COLUMN_WEIGHTS[script] }]}>
            <AppText isCompact preset="title" color={RUNE_SCRIPTS[script].color}>
              {runeCount}
            </AppText>
            <AppText isCompact preset="label" align="center">
              {RUNE_SCRIPTS[script].shortName}
            </AppText>
          </View>
        ))}
      </View>
      {items.map((row, index) => (
        <View key={index} style={[styles.row, { borderColor: colors.border }]}>
          <DescentRow row={row} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: SPACING.small, paddingBottom: SPACING.tiny },
  header: { flexDirection: 'row', paddingBottom: SPACING.medium },
  column: { alignItems: 'center' },
  row: { paddingVertical: SPACING.small, borderTopWidth: 1 },
});
