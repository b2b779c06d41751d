import * as Speech from 'expo-speech';

export const speech = {
  listVoices: Speech.getAvailableVoicesAsync,
  stop: Speech.stop,

  /** Resolves when the utterance ends or is stopped. */
  speak(text, { rate }) {
    return new Promise((resolve, reject) => {
      // Android treats the whole string as a language code, so "en-GB" would match no voice.
      Speech.speak(text, {
        language: 'en',
        rate,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
};
