import { hasScenario } from '../scenario.js';

const MS_PER_CHARACTER = 60;

function createSilentSpeech() {
  let finishUtterance = () => {};
  return {
    listVoices: async () => (hasScenario('noVoice') ? [] : [{ name: 'Silent' }]),
    stop: async () => finishUtterance(),
    speak: (text, { rate }) =>
      new Promise((resolve) => {
        finishUtterance = resolve;
        setTimeout(resolve, (text.length * MS_PER_CHARACTER) / rate);
      }),
  };
}

/** An automated browser has no voices, so it gets a silent one with realistic timing. */
export function createBrowserSpeech(deviceSpeech) {
  return navigator.webdriver || hasScenario('noVoice') ? createSilentSpeech() : deviceSpeech;
}
