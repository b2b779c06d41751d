import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  scrollPage,
} from '../browser/pageActions.js';

export const scenes = [
  {
    parameters: { sample: 'bindRunes' },
    async run(page, capture) {
      await openTab(page, 'Runes');
      await pressControl(page, 'radio', 'Bind Rune');
      await capture('empty');
      for (const runeName of ['Tiwaz', 'Ansuz', 'Ingwaz']) {
        await pressControl(page, 'checkbox', runeName);
      }
      await fillField(page, 'Bind rune name', 'Steady voice');
      await pressControl(page, 'radio', 'Adjust Ansuz');
      await capture('editor');
      await pressButton(page, 'Share');
      await capture('share');
      await pressButton(page, 'Close');
      await scrollPage(page, 610);
      await capture('saved-list');
      await scrollPage(page, 560);
      await capture('formulas');
      await pressButton(page, /^Protection/);
      await capture('formula');
      await pressButton(page, 'Close');
      await pressButton(page, /^For Sigríðr/);
      await capture('detail');
      await pressButton(page, 'Delete bind rune');
      await capture('delete');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Edit');
      await capture('edit');
      await pressControl(page, 'switch', 'Mirror Laguz');
      await pressButton(page, 'Back');
      await capture('discard');
    },
  },
];
