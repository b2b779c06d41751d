import { testInBrowser } from './testInBrowser.js';
import { openTab, pressButton, waitForText } from '../../scripts/browser/pageActions.js';

testInBrowser('goes from the tree to a realm and on to a cited passage', async (page) => {
  await openTab(page, 'Library');
  await pressButton(page, /^Nine Realms/);
  await pressButton(page, /^Vanaheimr/);
  await pressButton(page, 'Vafþrúðnismál 39');

  await page.getByRole('heading', { name: 'Vafþrúðnismál' }).first().waitFor();
});

testInBrowser(
  'plays a meditation without a voice',
  async (page) => {
    await openTab(page, 'Library');
    await pressButton(page, /^Meditation/);
    await pressButton(page, /^A month of the moon/);
    await pressButton(page, 'Begin meditation');

    await waitForText(page, /^Rest here/);
  },
  { parameters: { scenario: 'noVoice' } },
);
