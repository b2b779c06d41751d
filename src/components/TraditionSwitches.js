import { TRADITION_LABELS } from '../constants/lore.js';
import { CALENDAR_TRADITIONS } from '../constants/settings.js';
import { useSetting, useUpdateSettings } from '../utils/hooks/useSetting.js';
import { SwitchRow } from './SwitchRow.js';

export function TraditionSwitches() {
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
      label={TRADITION_LABELS[tradition]}
      value={enabledTraditions.includes(tradition)}
      onChange={(isEnabled) => setTraditionEnabled(tradition, isEnabled)}
    />
  ));
}
