import assert from 'node:assert/strict';

import { findClippingViolations } from './auditPage.js';
import { testEveryScene } from './auditScenes.js';
import { testInBrowser } from './testInBrowser.js';
import { DEVICES } from '../../scripts/browser/openApp.js';
import { openTab } from '../../scripts/browser/pageActions.js';

await testEveryScene('clips no text at 320 dp with font scale 2', DEVICES.largeText, (page) =>
  page.evaluate(findClippingViolations),
);

testInBrowser(
  'keeps all five tabs on screen at 320 dp with font scale 2',
  async (page) => {
    await openTab(page, 'Journal');

    const tabBoxes = await Promise.all(
      (await page.getByRole('tab').all()).map((tab) => tab.boundingBox()),
    );

    assert.equal(tabBoxes.filter(({ x, width }) => x >= 0 && x + width <= 320).length, 5);
  },
  { device: DEVICES.largeText },
);

testInBrowser(
  'enlarges the day numbers with the font scale',
  async (page) => {
    await openTab(page, 'Calendar');

    const dayNumber = page
      .getByRole('button', { name: /^12 January 2027/ })
      .getByText('12', { exact: true });
    const fontSize = await dayNumber.evaluate((element) =>
      parseFloat(getComputedStyle(element).fontSize),
    );

    assert.ok(fontSize > 20, `fontSize is ${fontSize}`);
  },
  { device: DEVICES.largeText },
);
