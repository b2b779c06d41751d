import { fillField, openTab, pressButton, waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    async run(page, capture) {
      await openTab(page, 'Journal');
      await waitForText(page, 'No entries yet');
      await capture('empty');
      await pressButton(page, 'Write an entry');
      await capture('editor-new');
      await pressButton(page, 'Back');
      await pressButton(page, 'Today’s stanza');
      await page.getByRole('textbox', { name: 'Add a tag' }).click();
      await capture('editor-stanza');
      await fillField(page, 'Title', 'A title that runs on and on, '.repeat(5));
      await capture('editor-limit');
    },
  },
  {
    parameters: { sample: 'journal', scenario: 'noteWriteFailure' },
    async run(page, capture) {
      await openTab(page, 'Journal');
      await waitForText(page, 'Blót plans');
      await capture('notice');
      await pressButton(page, 'Got it');
      await capture('list');
      await fillField(page, 'Search your journal', 'light');
      await capture('search');
      await fillField(page, 'Search your journal', 'dragon');
      await capture('no-matches');
      await pressButton(page, 'Show all entries');
      await pressButton(page, /^Blót plans/);
      await capture('editor');
      await pressButton(page, 'Delete entry');
      await capture('delete');
      await pressButton(page, 'Cancel');
      await fillField(page, 'Title', 'Blót plans for Þorri');
      await waitForText(page, 'Your changes are not saved');
      await capture('save-failure');
      await pressButton(page, 'Back');
      await capture('unsaved');
    },
  },
];
