import { SEARCH_PROMPT } from '../../src/constants/search.js';
import {
  fillField,
  openTab,
  pressButton,
  scrollPage,
  waitForText,
} from '../browser/pageActions.js';

export const scenes = [
  {
    parameters: { sample: 'reading' },
    async run(page, captureState) {
      await openTab(page, 'Library');
      await captureState('home');
      await pressButton(page, /^Poetic Edda/);
      await captureState('collection');
      await scrollPage(page, 640);
      await captureState('collection-contents');
      await pressButton(page, /^Völuspá/);
      await scrollPage(page, 640);
      await captureState('work-contents');
      await pressButton(page, 'About this text');
      await captureState('about-text');
      await pressButton(page, 'Close');
      await pressButton(page, 'Back');
      await page.waitForTimeout(500);
      await pressButton(page, 'Back');
      await pressButton(page, /^Favourites/);
      await pressButton(page, 'Remove Völuspá 59');
      await captureState('favourites');
    },
  },
  {
    async run(page, captureState) {
      await openTab(page, 'Library');
      await pressButton(page, /^Favourites/);
      await captureState('favourites-empty');
      await pressButton(page, 'Back');
      await pressButton(page, SEARCH_PROMPT);
      await captureState('search-start');
      await fillField(page, SEARCH_PROMPT, 'thor');
      await waitForText(page, 'Lore');
      await captureState('search-results');
      await fillField(page, SEARCH_PROMPT, 'false friend');
      await captureState('search-passages');
      await fillField(page, SEARCH_PROMPT, 'xylophone');
      await captureState('search-no-matches');
    },
  },
];
