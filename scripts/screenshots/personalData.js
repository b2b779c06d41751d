import { chooseFile } from '../browser/chooseFile.js';
import { openTab, pressButton, scrollPage, waitForText } from '../browser/pageActions.js';

async function openPersonalData(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Your data/);
}

export const scenes = [
  {
    parameters: { sample: 'journal,reading' },
    async run(page, captureState) {
      await openPersonalData(page);
      await captureState('top');
      await chooseFile(page, 'Import from a file', 'package.json');
      await waitForText(page, 'not a Runestead export');
      await scrollPage(page, 2000);
      await captureState('import-refused');
      await chooseFile(page, 'Import from a file', 'test/fixtures/backup-v1.json');
      await waitForText(page, 'Import this export?');
      await captureState('import-preview');
      await pressButton(page, 'Close');
      await pressButton(page, 'Erase all my data');
      await captureState('erase');
    },
  },
  {
    parameters: { scenario: 'corruptDatabase' },
    async run(page, captureState) {
      await waitForText(page, 'Your data file is damaged');
      await captureState('damaged');
      await pressButton(page, 'Continue');
      await openTab(page, 'Journal');
      await captureState('damaged-banner');
      await openTab(page, 'Today');
      await openPersonalData(page);
      await captureState('damaged-file');
    },
  },
];
