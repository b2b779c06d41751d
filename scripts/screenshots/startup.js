import { waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    parameters: { scenario: 'slowStartup' },
    async run(page, captureState) {
      await page.getByRole('progressbar', { name: 'Opening Runestead' }).waitFor();
      await captureState('splash');
    },
  },
  {
    parameters: { scenario: 'startupFailure' },
    async run(page, captureState) {
      await waitForText(page, 'Runestead could not start');
      await captureState('failure');
    },
  },
];
