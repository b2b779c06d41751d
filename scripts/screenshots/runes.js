import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  scrollPage,
} from '../browser/pageActions.js';

const LONG_TEXT =
  'Cattle die, kinsmen die, and you will die too; but a good name never dies. '.repeat(8);

function selectOption(page, name) {
  return pressControl(page, 'radio', name);
}

async function captureShareSheet(page, captureState, name) {
  await pressButton(page, 'Share');
  await captureState(name);
  await pressButton(page, 'Close');
}

export const scenes = [
  {
    async run(page, captureState) {
      await openTab(page, 'Runes');
      await captureState('library-elder');
      await pressButton(page, /^Ansuz/);
      await captureState('detail');
      await scrollPage(page, 1100);
      await captureState('detail-poems');
      await scrollPage(page, 9000);
      await captureState('detail-links');
      await pressButton(page, 'Back');
      await selectOption(page, 'Younger');
      await pressControl(page, 'switch', 'Short-twig forms');
      await captureState('library-younger');
      await pressButton(page, /^Óss/);
      await captureState('detail-younger');
      await pressButton(page, 'Back');
      await selectOption(page, 'Anglo-Saxon');
      await scrollPage(page, 9000);
      await captureState('library-anglosaxon');
      await selectOption(page, 'Ogham');
      await captureState('library-ogham');
      await pressButton(page, /^Dair/);
      await captureState('detail-ogham');
      await pressButton(page, 'Back');

      await pressButton(page, /^How runes changed/);
      await captureState('history-timeline');
      await scrollPage(page, 1150);
      await captureState('history-timeline-middle');
      await selectOption(page, 'Chart');
      await captureState('history-chart');
      await scrollPage(page, 9000);
      await captureState('history-chart-end');
      await selectOption(page, 'Inscriptions');
      await captureState('history-inscriptions');
    },
  },
  {
    async run(page, captureState) {
      await openTab(page, 'Runes');
      await selectOption(page, 'Birth Rune');
      await captureState('birth-empty');
      await pressButton(page, /^Date of birth/);
      await page.getByLabel('Date picker').fill('1990-11-05');
      await pressButton(page, 'Done');
      await captureState('birth-result');
      await captureShareSheet(page, captureState, 'birth-share');

      await selectOption(page, 'Translator');
      await captureState('translator-empty');
      await fillField(page, 'Your text', 'The warthog king');
      await page
        .getByRole('button', { name: /^Split th/ })
        .nth(1)
        .click();
      await captureState('translator-result');
      await captureShareSheet(page, captureState, 'translator-share');
      await fillField(page, 'Your text', 'ᚼᛅᚱᛅᛚᛏᚱ᛫ᚴᚢᚾᚢᚴᛦ');
      await captureState('translator-reading');
      await selectOption(page, 'Ogham');
      await fillField(page, 'Your text', LONG_TEXT);
      await captureState('translator-long');

      await selectOption(page, 'Surname');
      await captureState('surname-empty');
      await fillField(page, 'Given name', 'R2D2');
      await captureState('surname-invalid');
      await fillField(page, 'Given name', 'ástríðr');
      await fillField(page, 'Parent’s name', 'Haraldr');
      await selectOption(page, 'Daughter');
      await captureState('surname-result');
      await scrollPage(page, 9000);
      await captureState('surname-derivation');
      await captureShareSheet(page, captureState, 'surname-share');
      await pressButton(page, 'Save');
      await openTab(page, 'Library');
      await pressButton(page, /^Favourites/);
      await pressButton(page, /^Ástríðr/);
      await captureState('surname-saved');
    },
  },
];
