import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'textPrimary' },
  danger: { background: 'danger', foreground: 'onAccent' },
  plain: { foreground: 'accent' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled,
  isCompact,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={foreground} />}
      <AppText
        isCompact={isCompact}
        preset="label"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: 48,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1, fontSize: 17 },
});
