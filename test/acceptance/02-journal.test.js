import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { createDatabasesWithNotes } from '../support/personalData.js';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp.js';

const EMPTY_MESSAGE = 'No entries yet — write your first.';

async function writeBlotPlans() {
  await pressButton('New entry');
  await fillField('Title', 'Blót plans');
  await fillField('Entry text', 'Bring mead');
  await pressButton('Back');
}

test('check 2: a note is created, edited, reopened and deleted', async () => {
  await renderApp();
  await openTab('Journal');
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  await writeBlotPlans();
  await pressButton(/^Blót plans.*Bring mead/);
  await fillField('Entry text', 'Bring mead and bread');
  await pressButton('Back');
  await pressButton(/^Blót plans/);
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Bring mead and bread');

  await pressButton('Delete entry');
  await pressButton('Delete');
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('check 2: a new note appears at the top of the list', async () => {
  await renderApp({
    databases: await createDatabasesWithNotes([
      { title: 'Older', createdAt: '2027-01-05T12:00:00.000Z' },
    ]),
  });
  await openTab('Journal');

  await writeBlotPlans();

  // The list recycles its cells, so their order in the tree is not their order on screen.
  const rows = screen.UNSAFE_getByType(FlashList).props.data;
  expect(rows.map((row) => row.month ?? row.note.title)).toEqual([
    'January 2027',
    'Blót plans',
    'Older',
  ]);
});
