import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';
import { SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** The whole row is the control, so the Switch itself takes no touches. */
export function SwitchRow({ leading, label, description, value, isDisabled, onChange }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description ? (
          <AppText preset="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          trackColor={{ false: colors.textSecondary, true: colors.accent }}
          thumbColor={colors.switchThumb}
          activeThumbColor={colors.switchThumb}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  text: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
