import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '../../../components/AppTextInput.js';
import { MAX_BIND_RUNE_NAME_LENGTH } from '../../../constants/bindRune.js';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme.js';
import { FONTS } from '../../../constants/typography.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';

export function NameInput({ control }) {
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'name' });
  return (
    <AppTextInput
      label="Bind rune name"
      placeholder="Name your bind rune"
      value={field.value}
      onChangeText={field.onChange}
      maxLength={MAX_BIND_RUNE_NAME_LENGTH}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      enterKeyHint="done"
      style={[styles.input, { borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.medium,
    paddingVertical: 0,
    borderBottomWidth: 1,
    fontFamily: FONTS.serifBold,
    fontSize: 21,
    textAlign: 'center',
  },
});
