/** An utterance lasts until the test calls finishUtterance or the app calls stop. */
export function createFakeSpeech({ listVoices = async () => [{ name: 'Test voice' }] } = {}) {
  let resolveUtterance = null;
  const speech = {
    utterances: [],
    listVoices,
    isSpeaking: () => resolveUtterance !== null,
    speak(text, { rate }) {
      speech.utterances.push({ text, rate });
      return new Promise((resolve) => {
        resolveUtterance = resolve;
      });
    },
    async finishUtterance() {
      resolveUtterance?.();
      resolveUtterance = null;
    },
    stop: () => speech.finishUtterance(),
  };
  return speech;
}
