import { pressButton, scrollPage, waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    parameters: { sample: 'reading' },
    async run(page, capture) {
      await waitForText(page, 'Stanza of the day');
      await capture('top');
      await scrollPage(page, 2000);
      await capture('bottom');
      await pressButton(page, 'Settings');
      await capture('settings');
      await pressButton(page, /^About Runestead/);
      await capture('about');
    },
  },
];
