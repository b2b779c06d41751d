import { StyleSheet, View } from 'react-native';

import { AppTextInput } from './AppTextInput.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** label is also the placeholder. */
export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceRaised }, style]}>
      <Icon name="search" size={19} color="textSecondary" />
      <AppTextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={19}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.large,
    borderRadius: RADII.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, fontSize: 17 },
});
