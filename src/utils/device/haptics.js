import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Ticks that are closer together than this are felt as one continuous vibration.
const MIN_TICK_INTERVAL_MS = 50;

let lastTickTime = -Infinity;

/** Android's view feedback follows the system's touch feedback setting, which its vibrator does not. */
async function playFeedback(androidType, playOnIos) {
  try {
    await (Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : playOnIos());
  } catch (error) {
    console.warn(`Haptic feedback "${androidType}" failed`, error);
  }
}

/** Neither function rejects. */
export const haptics = {
  async playTick() {
    const currentTime = performance.now();
    if (currentTime - lastTickTime >= MIN_TICK_INTERVAL_MS) {
      lastTickTime = currentTime;
      await playFeedback(AndroidHaptics.Clock_Tick, selectionAsync);
    }
  },

  playImpact() {
    return playFeedback(AndroidHaptics.Long_Press, () => impactAsync(ImpactFeedbackStyle.Medium));
  },
};
