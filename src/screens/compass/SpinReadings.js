import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ReadingCard } from './ReadingCard.js';
import { SPACING } from '../../constants/theme.js';
import { buildReadings } from '../../utils/compass/describeSpin.js';
import { useSetting } from '../../utils/hooks/useSetting.js';

/** A card for each rune of spin. points is the XP that the spin has just earned. */
export function SpinReadings({ spin, runes, points = 0 }) {
  const isXpHidden = useSetting('isXpHidden');
  const xpBadge = points > 0 && !isXpHidden ? `+${points} XP` : null;
  return (
    <Animated.View entering={FadeIn} style={styles.readings}>
      {buildReadings(spin.runes, runes).map((reading, index) => (
        <ReadingCard key={index} reading={reading} badge={index === 0 ? xpBadge : null} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ readings: { gap: SPACING.medium } });
