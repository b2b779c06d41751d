import { pressButton, waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    settings: { hasSeenIntroduction: false },
    async run(page, captureState) {
      await waitForText(page, 'The Eddas and sagas');
      await captureState('welcome');
      await pressButton(page, 'Next');
      await captureState('calendar');
      await pressButton(page, 'Next');
      await captureState('privacy');
    },
  },
];
