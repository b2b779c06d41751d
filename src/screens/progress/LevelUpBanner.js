import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText.js';
import { Emblem } from '../../components/artwork/Emblem.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { Card } from '../../components/Card.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { FLOATING_SHADOW, SPACING } from '../../constants/theme.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { getLevelProgress } from '../../utils/xp/getLevelProgress.js';

const VISIBLE_DURATION_MS = 4000;
const BANNER_ANIMATION = FadeInUp.duration(250);
const MEDALLION_ANIMATION = ZoomIn.delay(150).duration(450);

/** It takes no touches or focus, because a level can be reached in the middle of typing a note. */
export function LevelUpBanner() {
  const { xpStore } = useRuntime();
  const insets = useSafeAreaInsets();
  const { announcedLevel, totalXp } = useStore(xpStore);

  useEffect(() => {
    if (announcedLevel === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(`You have reached level ${announcedLevel}`);
    const timeoutId = setTimeout(
      () => xpStore.setState({ announcedLevel: null }),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [announcedLevel, xpStore]);

  if (announcedLevel === null) {
    return null;
  }
  const { title, nextLevelXp } = getLevelProgress(totalXp);
  return (
    <Animated.View
      entering={BANNER_ANIMATION}
      style={[styles.host, { top: insets.top + SPACING.small }]}
    >
      <Card borderColor="accent" style={styles.banner}>
        <Animated.View entering={MEDALLION_ANIMATION}>
          <Medallion size={84}>
            <Emblem name={EMBLEMS.level} size={44} />
          </Medallion>
        </Animated.View>
        <View style={styles.text}>
          <AppText preset="overline" color="accent">
            Your knowledge grows
          </AppText>
          <AppText role="heading" preset="heading">{`Level ${announcedLevel} · ${title}`}</AppText>
          <AppText
            isCompact
            preset="caption"
            color="textSecondary"
          >{`Next level at ${nextLevelXp} XP`}</AppText>
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.medium,
    right: SPACING.medium,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    width: '100%',
    maxWidth: 420,
    padding: SPACING.medium,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1 },
});
