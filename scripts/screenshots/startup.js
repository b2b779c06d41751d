import { waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    parameters: { scenario: 'slowStartup' },
    async run(page, capture) {
      await page.getByRole('progressbar', { name: 'Opening Runestead' }).waitFor();
      await capture('splash');
    },
  },
  {
    parameters: { scenario: 'startupFailure' },
    async run(page, capture) {
      await waitForText(page, 'Runestead could not start');
      await capture('failure');
    },
  },
];
