import {
  openSearchResult,
  pressButton,
  pressControl,
  scrollPage,
  waitForText,
} from '../browser/pageActions.js';

function captureReference(name, query, resultName) {
  return {
    async run(page, captureState) {
      await openSearchResult(page, query, resultName);
      await captureState(name);
    },
  };
}

export const scenes = [
  {
    async run(page, captureState) {
      await openSearchResult(page, 'havamal 1', /^Hávamál 1,/);
      await pressButton(page, 'Listen');
      await pressButton(page, 'Pause');
      await captureState('listening');
      await pressButton(page, 'Stop listening');
      await pressButton(page, 'Contents');
      await captureState('contents');
      await pressButton(page, 'Go to stanza 76');
      await pressButton(page, 'Text size');
      await captureState('text-size');
      await pressButton(page, 'Close');
      await pressButton(page, /^Stanza 76/);
      await captureState('passage-actions');
      await pressButton(page, 'Share as image');
      await captureState('share');
      await pressButton(page, 'Close');
      await scrollPage(page, 3000);
      await captureState('chapter-end');
    },
  },
  {
    parameters: { scenario: 'noVoice' },
    async run(page, captureState) {
      await openSearchResult(page, 'voluspa 55', /^Völuspá 55,/);
      await pressButton(page, 'Listen');
      await waitForText(page, 'Speech not available on this device');
      await captureState('notes-without-voice');
      await pressControl(page, 'link', 'Víðarr');
      await captureState('name-preview');
    },
  },
  captureReference('dialogue', 'lokasenna 10', /^Lokasenna 10,/),
  captureReference('prose-with-verse', 'gylfaginning 1', /^Gylfaginning 1,/),
];
