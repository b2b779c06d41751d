import { StyleSheet, View } from 'react-native';

import { AlertText } from './AlertText.js';
import { AppText } from './AppText.js';
import { RADII, SPACING } from '../constants/theme.js';

export function getInputFrameStyle(colors, { hasError, isFocused }) {
  const restingBorderColor = isFocused ? colors.accent : colors.border;
  return [
    styles.input,
    { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : restingBorderColor },
  ];
}

/** The label, counter and error around an input. */
export function FormField({ label, counter, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labels}>
        <AppText preset="label" style={styles.label}>
          {label}
        </AppText>
        {counter ? (
          <AppText preset="caption" color="textSecondary">
            {counter}
          </AppText>
        ) : null}
      </View>
      {children}
      {error ? <AlertText preset="caption">{error}</AlertText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.small },
  label: { flex: 1 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.medium,
    borderWidth: 1,
    borderRadius: RADII.small,
  },
});
