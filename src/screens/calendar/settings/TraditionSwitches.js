import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '../../../components/SwitchRow.js';
import { TRADITION_DESCRIPTIONS } from '../../../constants/calendar.js';
import { TRADITION_LABELS } from '../../../constants/lore.js';
import { CALENDAR_TRADITIONS } from '../../../constants/settings.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useSetting, useUpdateSettings } from '../../../utils/hooks/useSetting.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';
import { StackedCard } from '../StackedCard.js';

/** Each row has the colour of its tradition's dots in the grid. */
export function TraditionSwitches() {
  const { colors } = useTheme();
  const enabledTraditions = useSetting('enabledTraditions');
  const updateSettings = useUpdateSettings();

  function setTraditionEnabled(tradition, isEnabled) {
    const otherTraditions = enabledTraditions.filter((item) => item !== tradition);
    updateSettings({
      enabledTraditions: isEnabled ? [...otherTraditions, tradition] : otherTraditions,
    });
  }

  return (
    <StackedCard>
      {CALENDAR_TRADITIONS.map((tradition) => (
        <View key={tradition} style={styles.row}>
          <View style={[styles.dot, { backgroundColor: colors[tradition] }]} />
          <View style={styles.switch}>
            <SwitchRow
              label={TRADITION_LABELS[tradition]}
              description={TRADITION_DESCRIPTIONS[tradition]}
              value={enabledTraditions.includes(tradition)}
              onChange={(isEnabled) => setTraditionEnabled(tradition, isEnabled)}
            />
          </View>
        </View>
      ))}
    </StackedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  switch: { flex: 1 },
});
