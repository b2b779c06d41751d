import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** With isSelected it is a radio button. Without, it is a plain button. */
export function Chip({ label, accessibilityLabel = label, icon, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'textPrimary';
  const pillColors = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText preset="caption" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Wraps its chips onto further lines, or with isScrollable scrolls them past the screen margins. */
export function ChipGroup({ isScrollable, style, children }) {
  if (!isScrollable) {
    return <View style={[styles.wrappingGroup, style]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollingGroup}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.tiny },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 14,
    paddingVertical: SPACING.tiny,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  scrollingGroup: { gap: SPACING.small, paddingHorizontal: SPACING.screen },
});
