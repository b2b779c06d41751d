import { chooseFile } from '../browser/chooseFile.js';
import { openTab, pressButton, scrollPage, waitForText } from '../browser/pageActions.js';

async function openPersonalData(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Your data/);
}

export const scenes = [
  {
    parameters: { sample: 'journal,reading' },
    async run(page, capture) {
      await openPersonalData(page);
      await capture('top');
      await chooseFile(page, 'Import from a file', 'package.json');
      await waitForText(page, 'not a Runestead export');
      await scrollPage(page, 2000);
      await capture('import-refused');
      await chooseFile(page, 'Import from a file', 'test/fixtures/backup-v1.json');
      await waitForText(page, 'Import this export?');
      await capture('import-preview');
      await pressButton(page, 'Close');
      await pressButton(page, 'Erase all my data');
      await capture('erase');
    },
  },
  {
    parameters: { scenario: 'damagedDatabase' },
    async run(page, capture) {
      await waitForText(page, 'Your data file is damaged');
      await capture('damaged');
      await pressButton(page, 'Continue');
      await openTab(page, 'Journal');
      await capture('damaged-banner');
      await openTab(page, 'Today');
      await openPersonalData(page);
      await capture('damaged-file');
    },
  },
];
