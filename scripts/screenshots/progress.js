import { pressButton, scrollPage, waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    parameters: { sample: 'reading' },
    async run(page, captureState) {
      await pressButton(page, /^Your progress/);
      await captureState('top');
      await scrollPage(page, 3000);
      await captureState('bottom');
    },
  },
  {
    parameters: { sample: 'nextLevel' },
    async run(page, captureState) {
      await pressButton(page, /^Rune of the Day/);
      await waitForText(page, 'Your knowledge grows');
      await captureState('level-up');
    },
  },
];
