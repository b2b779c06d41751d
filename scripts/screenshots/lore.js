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
    async run(page, capture) {
      await openSection(page, /^Nine Realms/);
      await capture('realms');
      await goBack(page);
      await pressButton(page, /^Ragnarök/);
      await capture('ragnarok');
      await scrollPage(page, 680);
      await capture('ragnarok-duels');
      await scrollPage(page, 1750);
      await capture('ragnarok-survivors');
    },
  },
  {
    async run(page, capture) {
      await openSection(page, /^Gods/);
      await capture('list');
      await fillField(page, FILTER_LABEL, 'zeus');
      await capture('list-empty');
      await openFilteredEntry(page, 'thor', /^Þórr/);
      await capture('entry');
      await scrollPage(page, 640);
      await capture('entry-facts');
      await scrollPage(page, 1450);
      await capture('entry-kin');
      await goBack(page);
      await openFilteredEntry(page, 'epona', /^Epona/);
      await capture('entry-celtic');
      await goBack(page, 2);
      await pressButton(page, /^Names/);
      await capture('names');
      await openFilteredEntry(page, 'gudrun', /^Guðrún/);
      await capture('name');
    },
  },
  {
    async run(page, capture) {
      await openSection(page, /^Meditation/);
      await capture('practice-list');
      await openFilteredEntry(page, 'greeting to the day', /^Sigrdrífa/);
      await pressButton(page, 'Hear the words');
      await scrollPage(page, 300);
      await capture('prayer');
      await goBack(page);
      await openFilteredEntry(page, 'world tree', /^The world tree/);
      await capture('meditation');
      await pressButton(page, 'Begin meditation');
      await pressControl(page, 'switch', 'Voice');
      await pressButton(page, 'Next step');
      await capture('meditation-playing');
      while (await page.getByRole('button', { name: 'Next step' }).isVisible()) {
        await pressButton(page, 'Next step');
      }
      await capture('meditation-end');
    },
  },
];
