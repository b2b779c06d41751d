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

async function captureShareSheet(page, capture, name) {
  await pressButton(page, 'Share');
  await capture(name);
  await pressButton(page, 'Close');
}

export const scenes = [
  {
    async run(page, capture) {
      await openTab(page, 'Runes');
      await capture('library-elder');
      await pressButton(page, /^Ansuz/);
      await capture('detail');
      await scrollPage(page, 1100);
      await capture('detail-poems');
      await scrollPage(page, 9000);
      await capture('detail-links');
      await pressButton(page, 'Back');
      await selectOption(page, 'Younger');
      await pressControl(page, 'switch', 'Short-twig forms');
      await capture('library-younger');
      await pressButton(page, /^Óss/);
      await capture('detail-younger');
      await pressButton(page, 'Back');
      await selectOption(page, 'Anglo-Saxon');
      await scrollPage(page, 9000);
      await capture('library-anglosaxon');
      await selectOption(page, 'Ogham');
      await capture('library-ogham');
      await pressButton(page, /^Dair/);
      await capture('detail-ogham');
      await pressButton(page, 'Back');

      await pressButton(page, /^How runes changed/);
      await capture('history-timeline');
      await scrollPage(page, 1150);
      await capture('history-timeline-middle');
      await selectOption(page, 'Chart');
      await capture('history-chart');
      await scrollPage(page, 9000);
      await capture('history-chart-end');
      await selectOption(page, 'Inscriptions');
      await capture('history-inscriptions');
    },
  },
  {
    async run(page, capture) {
      await openTab(page, 'Runes');
      await selectOption(page, 'Birth Rune');
      await capture('birth-empty');
      await pressButton(page, /^Date of birth/);
      await page.getByLabel('Date picker').fill('1990-11-05');
      await pressButton(page, 'Done');
      await capture('birth-result');
      await captureShareSheet(page, capture, 'birth-share');

      await selectOption(page, 'Translator');
      await capture('translator-empty');
      await fillField(page, 'Your text', 'The warthog king');
      await page
        .getByRole('button', { name: /^Split th/ })
        .nth(1)
        .click();
      await capture('translator-result');
      await captureShareSheet(page, capture, 'translator-share');
      await fillField(page, 'Your text', 'ᚼᛅᚱᛅᛚᛏᚱ᛫ᚴᚢᚾᚢᚴᛦ');
      await capture('translator-reading');
      await selectOption(page, 'Ogham');
      await fillField(page, 'Your text', LONG_TEXT);
      await capture('translator-long');

      await selectOption(page, 'Surname');
      await capture('surname-empty');
      await fillField(page, 'Given name', 'R2D2');
      await capture('surname-invalid');
      await fillField(page, 'Given name', 'ástríðr');
      await fillField(page, 'Parent’s name', 'Haraldr');
      await selectOption(page, 'Daughter');
      await capture('surname-result');
      await scrollPage(page, 9000);
      await capture('surname-derivation');
      await captureShareSheet(page, capture, 'surname-share');
      await pressButton(page, 'Save');
      await openTab(page, 'Library');
      await pressButton(page, /^Favourites/);
      await pressButton(page, /^Ástríðr/);
      await capture('surname-saved');
    },
  },
];
