import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** A bottom sheet, open for as long as it is mounted. iOS shows one Overlay at a time. */
export function Sheet({ title, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay justifyContent="flex-end" onClose={onClose}>
      <View
        style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
      >
        <View style={styles.header}>
          <AppText role="heading" preset="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton label="Close" icon="close" color="textSecondary" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.screen },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.small,
    paddingVertical: SPACING.medium,
  },
  title: { flex: 1 },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.screen },
});
