import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// expo-speech maps 2 to the maximum rate of iOS, whose scale is not linear and is far faster than double.
const IOS_RATE_SLOPE = 0.2;

function convertRate(rate) {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) * IOS_RATE_SLOPE : rate;
}

export const speech = {
  listVoices: Speech.getAvailableVoicesAsync,
  stop: Speech.stop,

  /** Resolves when the utterance ends or is stopped. */
  speak(text, { rate }) {
    return new Promise((resolve, reject) => {
      // Android treats the whole string as a language code, so "en-GB" would match no voice.
      Speech.speak(text, {
        language: 'en',
        rate: convertRate(rate),
        // iOS then manages the audio session for speech, and lowers other audio.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
};
