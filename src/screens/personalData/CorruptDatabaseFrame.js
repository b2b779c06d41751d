import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CorruptDatabaseDialog } from './CorruptDatabaseDialog.js';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';
import { useIsUsingMemoryDatabase } from '../../utils/hooks/useIsUsingMemoryDatabase.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

const BANNER_TEXT = 'Changes are not being saved';

function CorruptDatabaseBanner() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isExplaining, setIsExplaining] = useState(true);
  return (
    <View style={{ paddingTop: insets.top }}>
      <Touchable
        label={`${BANNER_TEXT}. Show details`}
        onPress={() => setIsExplaining(true)}
        style={[styles.banner, { backgroundColor: colors.danger }]}
      >
        <Icon name="warning" size={18} color="onAccent" />
        <AppText isCompact preset="label" color="onAccent" style={styles.bannerText}>
          {BANNER_TEXT}
        </AppText>
        <Icon name="chevron-forward" size={18} color="onAccent" />
      </Touchable>
      {isExplaining && <CorruptDatabaseDialog onClose={() => setIsExplaining(false)} />}
    </View>
  );
}

/** Puts a banner above the whole app while it runs on the in-memory database. */
export function CorruptDatabaseFrame({ children }) {
  const hasBanner = useIsUsingMemoryDatabase();
  const insets = useSafeAreaInsets();
  // The banner has already cleared the status bar.
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );
  return (
    <>
      {hasBanner && <CorruptDatabaseBanner />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
  },
  bannerText: { flex: 1, paddingVertical: SPACING.tiny },
});
