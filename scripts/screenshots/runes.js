import { openTab, pressButton } from '../browser/pageActions.js';

export const scenes = [
  {
    async run(page, capture) {
      await openTab(page, 'Runes');
      await capture('library-elder');
      await pressButton(page, /^Ansuz/);
      await capture('detail');
    },
  },
];
