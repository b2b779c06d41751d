import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  scrollPage,
} from '../browser/pageActions.js';

const FILTER_LABEL = 'Filter by name or meaning';

async function openSection(page, name) {
  await openTab(page, 'Library');
  await pressButton(page, name);
}

async function goBack(page, screenCount = 1) {
  for (let index = 0; index < screenCount; index += 1) {
    await pressButton(page, 'Back');
    await page.waitForTimeout(500);
  }
}

async function openFilteredEntry(page, text, name) {
  await fillField(page, FILTER_LABEL, text);
  await pressButton(page, name);
}

export const scenes = [
  {
    async run(page, captureState) {
      await openSection(page, /^Nine Realms/);
      await captureState('realms');
      await goBack(page);
      await pressButton(page, /^Ragnarök/);
      await captureState('ragnarok');
      await scrollPage(page, 680);
      await captureState('ragnarok-duels');
      await scrollPage(page, 1750);
      await captureState('ragnarok-survivors');
    },
  },
  {
    async run(page, captureState) {
      await openSection(page, /^Gods/);
      await captureState('list');
      await fillField(page, FILTER_LABEL, 'zeus');
      await captureState('list-empty');
      await openFilteredEntry(page, 'thor', /^Þórr/);
      await captureState('entry');
      await scrollPage(page, 640);
      await captureState('entry-facts');
      await scrollPage(page, 1450);
      await captureState('entry-kin');
      await goBack(page);
      await openFilteredEntry(page, 'epona', /^Epona/);
      await captureState('entry-celtic');
      await goBack(page, 2);
      await pressButton(page, /^Names/);
      await captureState('names');
      await openFilteredEntry(page, 'gudrun', /^Guðrún/);
      await captureState('name');
    },
  },
  {
    async run(page, captureState) {
      await openSection(page, /^Meditation/);
      await captureState('practice-list');
      await openFilteredEntry(page, 'greeting to the day', /^Sigrdrífa/);
      await pressButton(page, 'Hear the words');
      await scrollPage(page, 300);
      await captureState('prayer');
      await goBack(page);
      await openFilteredEntry(page, 'world tree', /^The world tree/);
      await captureState('meditation');
      await pressButton(page, 'Begin meditation');
      await pressControl(page, 'switch', 'Voice');
      await pressButton(page, 'Next step');
      await captureState('meditation-playing');
      while (await page.getByRole('button', { name: 'Next step' }).isVisible()) {
        await pressButton(page, 'Next step');
      }
      await captureState('meditation-end');
    },
  },
];
