import { StyleSheet, TextInput } from 'react-native';

import { FONTS } from '../constants/typography.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** A TextInput in the theme's colours, without a frame. */
export function AppTextInput({ label, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.sans, fontSize: 18, outlineStyle: 'solid', outlineWidth: 0 },
});
