import assert from 'node:assert/strict';

import { readSharedImageWidth } from './readSharedImageWidth.js';
import { testInBrowser } from './testInBrowser.js';
import {
  openSearchResult,
  openTab,
  pressButton,
  pressControl,
  scrollPage,
  waitForText,
} from '../../scripts/browser/pageActions.js';

const SCROLL_DURATION_MS = 1000;

async function assertStanzaIsAtTop(page, stanzaNumber) {
  await page.waitForTimeout(SCROLL_DURATION_MS);
  const stanzaBox = await page
    .getByRole('button', { name: new RegExp(`^Stanza ${stanzaNumber}\\b`) })
    .boundingBox();
  const listBox = await page.getByTestId('passage-list').boundingBox();
  const offset = stanzaBox.y - listBox.y;
  assert.ok(offset > -20 && offset < 160, `stanza ${stanzaNumber} is at offset ${offset}`);
}

testInBrowser('stays at stanza 77 when the text size changes', async (page) => {
  await openSearchResult(page, 'havamal 77', /^Hávamál 77,/);

  await pressButton(page, 'Text size');
  await pressButton(page, 'Larger text');
  await pressButton(page, 'Larger text');
  await pressButton(page, 'Close');

  await assertStanzaIsAtTop(page, 77);
});

testInBrowser('returns to stanza 77 after a relaunch', async (page) => {
  await openSearchResult(page, 'Háv 77', /^Hávamál 77,/);
  await page.waitForTimeout(SCROLL_DURATION_MS);

  await page.reload();
  await openTab(page, 'Library');
  await pressButton(page, 'Continue reading, Hávamál 77');

  await assertStanzaIsAtTop(page, 77);
});

testInBrowser('awards XP when the user scrolls to the end of a chapter', async (page) => {
  await openSearchResult(page, 'havamal 103', /^Hávamál 103,/);
  await page.waitForTimeout(SCROLL_DURATION_MS);

  await scrollPage(page, 6000);

  await waitForText(page, 'Chapter read · +10 XP');
});

testInBrowser('scrolls to the passage that is being spoken', async (page) => {
  await openSearchResult(page, 'havamal 10', /^Hávamál 10,/);
  await pressButton(page, 'Listen');
  await pressButton(page, 'Pause');

  await pressButton(page, 'Next passage');
  await pressButton(page, 'Next passage');

  await assertStanzaIsAtTop(page, 12);
});

testInBrowser('leads from a name in a stanza to its entry', async (page) => {
  await openSearchResult(page, 'voluspa 55', /^Völuspá 55,/);

  await pressControl(page, 'link', 'Víðarr');
  await pressButton(page, 'Open entry');

  await page.getByRole('heading', { name: 'Víðarr', exact: true }).waitFor();
});

testInBrowser('shares a stanza as a PNG at least 1080 px wide', async (page) => {
  await openSearchResult(page, 'havamal 77', /^Hávamál 77,/);
  await pressButton(page, /^Stanza 77/);
  await pressButton(page, 'Share as image');

  assert.ok((await readSharedImageWidth(page)) >= 1080);
});

testInBrowser('opens exactly at a stanza in the middle of a long chapter', async (page) => {
  await openSearchResult(page, 'havamal 52', /^Hávamál 52,/);

  await assertStanzaIsAtTop(page, 52);
});

testInBrowser('awards no XP for opening a stanza near the end', async (page) => {
  await openSearchResult(page, 'havamal 78', /^Hávamál 78,/);
  await page.waitForTimeout(SCROLL_DURATION_MS);

  await page.reload();

  await waitForText(page, /^0 \/ 50 XP/);
});
