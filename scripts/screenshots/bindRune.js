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
    async run(page, captureState) {
      await openTab(page, 'Runes');
      await pressControl(page, 'radio', 'Bind Rune');
      await captureState('empty');
      for (const runeName of ['Tiwaz', 'Ansuz', 'Ingwaz']) {
        await pressControl(page, 'checkbox', runeName);
      }
      await fillField(page, 'Bind rune name', 'Steady voice');
      await pressControl(page, 'radio', 'Adjust Ansuz');
      await captureState('editor');
      await pressButton(page, 'Share');
      await captureState('share');
      await pressButton(page, 'Close');
      await scrollPage(page, 610);
      await captureState('saved-list');
      await scrollPage(page, 560);
      await captureState('formulas');
      await pressButton(page, /^Protection/);
      await captureState('formula');
      await pressButton(page, 'Close');
      await pressButton(page, /^For Sigríðr/);
      await captureState('detail');
      await pressButton(page, 'Delete bind rune');
      await captureState('delete');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Edit');
      await captureState('edit');
      await pressControl(page, 'switch', 'Mirror Laguz');
      await pressButton(page, 'Back');
      await captureState('discard');
    },
  },
];
