import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';
import { RADII } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** options is [{ value, label }]. The segments scroll sideways if their labels do not fit. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors, isDark } = useTheme();
  const selectedStyle = { backgroundColor: isDark ? colors.background : colors.surface };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }, style]}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && selectedStyle]}>
                <AppText
                  isCompact
                  preset={isSelected ? 'label' : 'caption'}
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.small, overflow: 'hidden' },
  segments: { flexGrow: 1, paddingHorizontal: 3 },
  target: { flexGrow: 1, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.small - 3,
  },
  label: { fontSize: 15 },
});
