import { StyleSheet, View } from 'react-native';

import { SwitchRow } from './SwitchRow.js';
import { TRADITION_LABELS } from '../constants/lore.js';
import { CALENDAR_TRADITIONS } from '../constants/settings.js';
import { useSetting, useUpdateSettings } from '../utils/hooks/useSetting.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** The dots are also the key to the month grid's colours. */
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

  return CALENDAR_TRADITIONS.map((tradition) => (
    <SwitchRow
      key={tradition}
      leading={<View style={[styles.dot, { backgroundColor: colors[tradition] }]} />}
      label={TRADITION_LABELS[tradition]}
      value={enabledTraditions.includes(tradition)}
      onChange={(isEnabled) => setTraditionEnabled(tradition, isEnabled)}
    />
  ));
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: 5 } });
