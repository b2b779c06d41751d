import { pressButton, scrollPage, waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    parameters: { sample: 'reading' },
    async run(page, captureState) {
      await waitForText(page, 'Stanza of the day');
      await captureState('top');
      await scrollPage(page, 2000);
      await captureState('bottom');
      await pressButton(page, 'Settings');
      await captureState('settings');
      await pressButton(page, /^About Runestead/);
      await captureState('about');
    },
  },
];
