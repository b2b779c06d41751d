import { pressButton, waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    settings: { hasSeenIntroduction: false },
    async run(page, capture) {
      await waitForText(page, 'The Eddas and sagas');
      await capture('welcome');
      await pressButton(page, 'Next');
      await capture('calendar');
      await pressButton(page, 'Next');
      await capture('privacy');
    },
  },
];
