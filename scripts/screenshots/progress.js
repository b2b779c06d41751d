import { pressButton, scrollPage, waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    parameters: { sample: 'reading' },
    async run(page, capture) {
      await pressButton(page, /^Your progress/);
      await capture('top');
      await scrollPage(page, 3000);
      await capture('bottom');
    },
  },
  {
    parameters: { sample: 'nextLevel' },
    async run(page, capture) {
      await pressButton(page, /^Rune of the Day/);
      await waitForText(page, 'Your knowledge grows');
      await capture('level-up');
    },
  },
];
