import assert from 'node:assert/strict';
import fs from 'node:fs';

import { testInBrowser } from './testInBrowser.js';
import { openTab, pressButton, pressControl } from '../../scripts/browser/pageActions.js';

const PNG_WIDTH_OFFSET = 16;

testInBrowser('a formula is saved and shared as a PNG at least 1080 px wide', async (page) => {
  await openTab(page, 'Runes');
  await pressControl(page, 'radio', 'Bind Rune');
  await pressButton(page, /^Safe journey/);
  await pressButton(page, 'Use this formula');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Safe journey' }).waitFor();

  await pressButton(page, 'Share');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share image'),
  ]);

  const image = fs.readFileSync(await download.path());
  assert.ok(image.readUInt32BE(PNG_WIDTH_OFFSET) >= 1080);
});
