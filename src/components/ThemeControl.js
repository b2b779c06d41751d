import { SegmentedControl } from './SegmentedControl.js';
import { THEME_LABELS } from '../constants/settings.js';
import { useSetting, useUpdateSettings } from '../utils/hooks/useSetting.js';

const OPTIONS = Object.entries(THEME_LABELS).map(([value, label]) => ({ value, label }));

export function ThemeControl() {
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label="Theme"
      options={OPTIONS}
      value={useSetting('theme')}
      onChange={(theme) => updateSettings({ theme })}
    />
  );
}
