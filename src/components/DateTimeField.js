import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { FormField, getInputFrameStyle } from './FormField.js';
import { Icon } from './Icon.js';
import { Sheet } from './Sheet.js';
import { Touchable } from './Touchable.js';
import { SPACING } from '../constants/theme.js';
import { formatLocalDate } from '../utils/calendar/localDate.js';
import { useServices } from '../utils/hooks/useRuntime.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/**
 * mode is "date", with a "YYYY-MM-DD" value, or "time", with "HH:mm". While value is null the field shows
 * placeholder and the picker starts at initialValue. pickerOptions: { maximumDate, shouldStartOnYear }.
 */
export function DateTimeField({
  label,
  mode,
  value,
  initialValue,
  placeholder,
  pickerOptions,
  error,
  onChange,
  style,
}) {
  const { colors, isDark } = useTheme();
  const { openDialog, InlinePicker } = useServices().datePicker;
  const [draftValue, setDraftValue] = useState(null);
  const valueText = value && mode === 'date' ? formatLocalDate(value, 'D MMMM YYYY') : value;

  function openPicker() {
    if (openDialog) {
      Keyboard.dismiss();
      openDialog({ mode, value: value ?? initialValue, onChange, ...pickerOptions });
    } else {
      setDraftValue(value ?? initialValue);
    }
  }

  function confirmDraft() {
    onChange(draftValue);
    setDraftValue(null);
  }

  return (
    <FormField label={label} error={error} style={style}>
      <Touchable
        label={`${label}, ${valueText ?? placeholder}`}
        onPress={openPicker}
        style={[getInputFrameStyle(colors, { hasError: Boolean(error) }), styles.input]}
      >
        <AppText color={value ? 'textPrimary' : 'textSecondary'} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon
          name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          size={20}
          color="accent"
        />
      </Touchable>
      {draftValue !== null && (
        <Sheet title={label} onClose={() => setDraftValue(null)}>
          <InlinePicker
            mode={mode}
            value={draftValue}
            isDark={isDark}
            onChange={setDraftValue}
            {...pickerOptions}
          />
          <Button label="Done" onPress={confirmDraft} />
        </Sheet>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  value: { flex: 1, fontSize: 18 },
});
