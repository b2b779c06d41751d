import { fillField, openTab, pressButton, waitForText } from '../browser/pageActions.js';

export const scenes = [
  {
    async run(page, captureState) {
      await openTab(page, 'Journal');
      await waitForText(page, 'No entries yet');
      await captureState('empty');
      await pressButton(page, 'Write an entry');
      await captureState('editor-new');
      await pressButton(page, 'Back');
      await pressButton(page, 'Today’s stanza');
      await page.getByRole('textbox', { name: 'Add a tag' }).click();
      await captureState('editor-stanza');
      await fillField(page, 'Title', 'A title that runs on and on, '.repeat(5));
      await captureState('editor-limit');
    },
  },
  {
    parameters: { sample: 'journal', scenario: 'noteWriteFailure' },
    async run(page, captureState) {
      await openTab(page, 'Journal');
      await waitForText(page, 'Blót plans');
      await captureState('notice');
      await pressButton(page, 'Got it');
      await captureState('list');
      await fillField(page, 'Search your journal', 'light');
      await captureState('search');
      await fillField(page, 'Search your journal', 'dragon');
      await captureState('no-matches');
      await pressButton(page, 'Show all entries');
      await pressButton(page, /^Blót plans/);
      await captureState('editor');
      await pressButton(page, 'Delete entry');
      await captureState('delete');
      await pressButton(page, 'Cancel');
      await fillField(page, 'Title', 'Blót plans for Þorri');
      await waitForText(page, 'Your changes are not saved');
      await captureState('save-failure');
      await pressButton(page, 'Back');
      await captureState('unsaved');
    },
  },
];
