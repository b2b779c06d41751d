import assert from 'node:assert/strict';

import { readSharedImageWidth } from './readSharedImageWidth.js';
import { testInBrowser } from './testInBrowser.js';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  waitForText,
} from '../../scripts/browser/pageActions.js';

testInBrowser('writes, copies and shares a phrase in Ogham', async (page) => {
  await openTab(page, 'Runes');
  await pressControl(page, 'radio', 'Translator');
  await pressControl(page, 'radio', 'Ogham');
  await fillField(page, 'Your text', 'a b');

  await pressButton(page, 'Copy');
  await waitForText(page, 'Copied');
  assert.equal(await page.evaluate('navigator.clipboard.readText()'), '᚛ᚐ\u1680ᚁ᚜');

  await pressButton(page, 'Share');
  assert.ok((await readSharedImageWidth(page)) >= 1080);
});

testInBrowser('saves a surname and reopens it from Favourites', async (page) => {
  await openTab(page, 'Runes');
  await pressControl(page, 'radio', 'Surname');
  await fillField(page, 'Given name', 'freydís');
  await fillField(page, 'Parent’s name', 'Eiríkr');
  await pressControl(page, 'radio', 'Daughter');
  await pressButton(page, 'Save');

  await openTab(page, 'Library');
  await pressButton(page, /^Favourites/);
  await pressButton(page, /^Freydís Eiríksdóttir/);

  await page.getByRole('heading', { name: 'Surname', exact: true }).waitFor();
  await waitForText(page, 'Eiríks + dóttir = Eiríksdóttir');
});
