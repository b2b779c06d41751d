import assert from 'node:assert/strict';

import { readSharedImageWidth } from './readSharedImageWidth.js';
import { testInBrowser } from './testInBrowser.js';
import { openTab, pressButton, pressControl } from '../../scripts/browser/pageActions.js';

testInBrowser('a formula is saved and shared as a PNG at least 1080 px wide', async (page) => {
  await openTab(page, 'Runes');
  await pressControl(page, 'radio', 'Bind Rune');
  await pressButton(page, /^Safe journey/);
  await pressButton(page, 'Use this formula');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Safe journey' }).waitFor();

  await pressButton(page, 'Share');
  assert.ok((await readSharedImageWidth(page)) >= 1080);
});
