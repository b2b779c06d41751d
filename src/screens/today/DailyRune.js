import { StyleSheet, View } from 'react-native';

import { RunestoneScene } from './RunestoneScene.js';
import { AppText } from '../../components/AppText.js';
import { MoonIcon } from '../../components/artwork/MoonIcon.js';
import { Touchable } from '../../components/Touchable.js';
import { PRESS_DELAY_MS, SPACING } from '../../constants/theme.js';
import { getMoonPhase } from '../../utils/calendar/getMoonPhase.js';
import { getRune } from '../../utils/database/runeRepository.js';
import { useAwardXp } from '../../utils/hooks/useAwardXp.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';
import { useTheme } from '../../utils/hooks/useTheme.js';
import { getDailyRune } from '../../utils/runes/getDailyRune.js';

export function DailyRune({ localDate, sceneHeight }) {
  const { isDark } = useTheme();
  const rune = getDailyRune(localDate);
  const { data: details } = useContentQuery(getRune, rune.id);
  const openTarget = useOpenTarget();
  const awardXp = useAwardXp();

  function openRune() {
    openTarget({ targetType: 'rune', targetId: rune.id });
    awardXp({ reason: 'dailyRune', refKey: localDate, message: 'Rune of the Day' });
  }

  return (
    <Touchable
      label={`Rune of the Day, ${rune.name}`}
      accessibilityHint={details?.keywords}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={openRune}
    >
      <RunestoneScene rune={rune} height={sceneHeight} />
      {isDark && (
        <View style={[styles.moon, { top: sceneHeight * 0.37, marginLeft: sceneHeight * 0.28 }]}>
          <MoonIcon cycleFraction={getMoonPhase(localDate).cycleFraction} size={34} />
        </View>
      )}
      <View style={styles.caption}>
        <AppText preset="overline" color="accent" align="center">
          Rune of the Day
        </AppText>
        <AppText preset="title" align="center">
          {rune.name}
        </AppText>
        <AppText preset="subtitle" color="textSecondary" align="center">
          {details?.keywords ?? ' '}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  moon: { position: 'absolute', left: '50%' },
  caption: { marginTop: -SPACING.tiny, paddingHorizontal: SPACING.screen },
});
