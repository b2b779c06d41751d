import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText.js';
import { ElderRuneGlyph } from '../components/artwork/ElderRuneGlyph.js';
import { Icon } from '../components/Icon.js';
import { Touchable } from '../components/Touchable.js';
import { TABS } from '../constants/routes.js';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

const TAB_ICONS = {
  [TABS.today]: 'sunny',
  [TABS.library]: 'book',
  [TABS.calendar]: 'calendar',
  [TABS.journal]: 'create',
};

function TabButton({ name, isSelected, onPress }) {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.accentSurface }]}>
        {name === TABS.runes ? (
          <ElderRuneGlyph runeId="elder-fehu" size={21} color={color} />
        ) : (
          <Icon
            name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={21}
            color={color}
          />
        )}
      </View>
      <AppText isCompact preset="small" color={color} numberOfLines={1}>
        {name}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, SPACING.small),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.small },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
