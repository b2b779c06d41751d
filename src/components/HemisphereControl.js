import { SegmentedControl } from './SegmentedControl.js';
import { HEMISPHERE_LABELS } from '../constants/settings.js';
import { useSetting, useUpdateSettings } from '../utils/hooks/useSetting.js';

const OPTIONS = Object.entries(HEMISPHERE_LABELS).map(([value, label]) => ({ value, label }));

export function HemisphereControl() {
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label="Hemisphere"
      options={OPTIONS}
      value={useSetting('hemisphere')}
      onChange={(hemisphere) => updateSettings({ hemisphere })}
    />
  );
}
