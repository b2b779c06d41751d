import {
  fillField,
  openTab,
  pressButton,
  scrollPage,
  waitForText,
} from '../browser/pageActions.js';

const SEARCH_LABEL = 'Search lore, runes and notes';

export const scenes = [
  {
    parameters: { sample: 'reading' },
    async run(page, capture) {
      await openTab(page, 'Library');
      await capture('home');
      await pressButton(page, /^Poetic Edda/);
      await capture('collection');
      await scrollPage(page, 640);
      await capture('collection-contents');
      await pressButton(page, /^Völuspá/);
      await scrollPage(page, 640);
      await capture('work-contents');
      await pressButton(page, 'About this text');
      await capture('about-text');
      await pressButton(page, 'Close');
      await pressButton(page, 'Back');
      await page.waitForTimeout(500);
      await pressButton(page, 'Back');
      await pressButton(page, /^Favourites/);
      await pressButton(page, 'Remove Völuspá 59');
      await capture('favourites');
    },
  },
  {
    async run(page, capture) {
      await openTab(page, 'Library');
      await pressButton(page, /^Favourites/);
      await capture('favourites-empty');
      await pressButton(page, 'Back');
      await pressButton(page, SEARCH_LABEL);
      await capture('search-start');
      await fillField(page, SEARCH_LABEL, 'thor');
      await waitForText(page, 'Lore');
      await capture('search-results');
      await fillField(page, SEARCH_LABEL, 'false friend');
      await capture('search-passages');
      await fillField(page, SEARCH_LABEL, 'xylophone');
      await capture('search-no-matches');
    },
  },
];
