import {
  openSearchResult,
  pressButton,
  pressControl,
  scrollPage,
  waitForText,
} from '../browser/pageActions.js';

function captureReference(name, query, resultName) {
  return {
    async run(page, capture) {
      await openSearchResult(page, query, resultName);
      await capture(name);
    },
  };
}

export const scenes = [
  {
    async run(page, capture) {
      await openSearchResult(page, 'havamal 1', /^Hávamál 1,/);
      await pressButton(page, 'Listen');
      await pressButton(page, 'Pause');
      await capture('listening');
      await pressButton(page, 'Stop listening');
      await pressButton(page, 'Contents');
      await capture('contents');
      await pressButton(page, 'Go to stanza 76');
      await pressButton(page, 'Text size');
      await capture('text-size');
      await pressButton(page, 'Close');
      await pressButton(page, /^Stanza 76/);
      await capture('passage-actions');
      await pressButton(page, 'Share as image');
      await capture('share');
      await pressButton(page, 'Close');
      await scrollPage(page, 3000);
      await capture('chapter-end');
    },
  },
  {
    parameters: { scenario: 'noVoice' },
    async run(page, capture) {
      await openSearchResult(page, 'voluspa 55', /^Völuspá 55,/);
      await pressButton(page, 'Listen');
      await waitForText(page, 'Speech not available on this device');
      await capture('notes-without-voice');
      await pressControl(page, 'link', 'Víðarr');
      await capture('name-preview');
    },
  },
  captureReference('dialogue', 'lokasenna 10', /^Lokasenna 10,/),
  captureReference('prose-with-verse', 'gylfaginning 1', /^Gylfaginning 1,/),
];
