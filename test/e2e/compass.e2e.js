import assert from 'node:assert/strict';

import { testInBrowser } from './testInBrowser.js';
import { pressButton, waitForText } from '../../scripts/browser/pageActions.js';

testInBrowser(
  'a swipe spins the compass, and the reading is kept after a relaunch',
  async (page) => {
    await pressButton(page, 'Rune Compass');
    const dial = page.getByRole('button', { name: 'Compass dial' });
    await dial.hover({ position: { x: 100, y: 60 } });
    const { x, y, width } = await dial.boundingBox();

    await page.mouse.down();
    // The pointer is released outside the dial, so that it cannot count as a tap.
    await page.mouse.move(x + width + 15, y + 70, { steps: 8 });
    await page.mouse.up();
    await waitForText(page, '+1 XP');

    await page.reload();
    await pressButton(page, 'Rune Compass');
    await pressButton(page, 'Past readings');
    await waitForText(page, '11 January 2027 · 09:4');
    assert.equal(await page.getByRole('button', { name: /11 January 2027 · / }).count(), 1);
  },
);

testInBrowser('the Wayfinder’s degrees follow the heading', async (page) => {
  await pressButton(page, 'Wayfinder');
  const readout = await page.getByRole('textbox', { name: 'Heading' }).elementHandle();

  await page.waitForFunction((input) => /^\d\d° NE$/.test(input.value), readout);
});
