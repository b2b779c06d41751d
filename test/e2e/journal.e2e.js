import assert from 'node:assert/strict';

import { testInBrowser } from './testInBrowser.js';
import { chooseFile } from '../../scripts/browser/chooseFile.js';
import { fillField, openTab, pressButton, waitForText } from '../../scripts/browser/pageActions.js';

const BODY = 'Þórr’s toast: ᚠᚢᚦ 🔥';

async function writeNote(page) {
  await openTab(page, 'Journal');
  await pressButton(page, 'Write an entry');
  await fillField(page, 'Title', 'Blót plans');
  await page.getByRole('textbox', { name: 'Entry text' }).pressSequentially(BODY);
  await pressButton(page, 'Back');
  await waitForText(page, 'Entry saved · +3 XP');
}

async function assertNoteIsStored(page) {
  await openTab(page, 'Journal');
  await pressButton(page, /^Blót plans/);
  assert.equal(await page.getByRole('textbox', { name: 'Entry text' }).inputValue(), BODY);
}

async function openPersonalData(page) {
  await openTab(page, 'Today');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Your data/);
}

testInBrowser('a note survives a relaunch and can be deleted', async (page) => {
  await writeNote(page);

  await page.reload();

  await assertNoteIsStored(page);
  await pressButton(page, 'Delete entry');
  await pressButton(page, 'Delete');
  await waitForText(page, 'No entries yet');
});

testInBrowser('an export restores the journal after an erase', async (page) => {
  await writeNote(page);
  await openPersonalData(page);
  await pressButton(page, 'Erase all my data');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export first'),
  ]);
  await pressButton(page, 'Erase everything');
  await waitForText(page, 'All your data has been erased');
  await pressButton(page, /^Skip/);

  await openPersonalData(page);
  await chooseFile(page, 'Import from a file', await download.path());
  await waitForText(page, '1 journal entry');
  await pressButton(page, 'Import');
  await waitForText(page, 'Import complete');

  await page.reload();
  await assertNoteIsStored(page);
});

testInBrowser('typing continues after the quoted stanza', async (page) => {
  await openTab(page, 'Journal');
  await pressButton(page, 'Today’s stanza');
  await waitForText(page, 'Written about');

  await page.keyboard.type('True enough');

  assert.match(
    await page.getByRole('textbox', { name: 'Entry text' }).inputValue(),
    /^“.+”\n\nTrue enough$/s,
  );
});
