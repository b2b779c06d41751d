import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getRuneIndexAtAngle } from '../../utils/compass/angles.js';
import { planSpin } from '../../utils/compass/planSpin.js';
import { useServices } from '../../utils/hooks/useRuntime.js';

const DECELERATION = Easing.out(Easing.cubic);

/** The needle's angle, a shared value, and spinNeedle. With Reduce Motion the needle jumps to its rune. */
export function useNeedle() {
  const { playTick, playImpact } = useServices().haptics;
  const needleAngle = useSharedValue(0);

  useAnimatedReaction(
    () => getRuneIndexAtAngle(needleAngle.get()),
    (runeIndex, previousRuneIndex) => {
      if (previousRuneIndex !== null && runeIndex !== previousRuneIndex) {
        scheduleOnRN(playTick);
      }
    },
  );

  /** Resolves to true when the needle rests on spin.runeId, or to false if the screen closes first. */
  async function spinNeedle({ delayMs, ...spin }) {
    const { restingAngle, durationMs } = planSpin({ ...spin, startAngle: needleAngle.get() });
    const isAtRest = await new Promise((resolve) => {
      const config = { duration: durationMs, easing: DECELERATION };
      const animation = withTiming(restingAngle, config, (isFinished) =>
        scheduleOnRN(resolve, isFinished),
      );
      needleAngle.set(withDelay(delayMs, animation));
    });
    if (isAtRest) {
      playImpact();
    }
    return isAtRest;
  }

  return { needleAngle, spinNeedle };
}
