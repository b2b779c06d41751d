import { screen } from '@testing-library/react-native';

import { FILTER_LABEL, renderSection } from '../../support/openLore.js';
import { fillField, pressButton, pressControl } from '../../support/renderApp.js';

test('shows the English form beside the Old Norse name', async () => {
  await renderSection('Gods');

  expect(screen.getByText('Óðinn · Odin')).toBeOnTheScreen();
});

test('offers only the categories of the chosen tradition', async () => {
  await renderSection('Gods');
  await pressControl('radio', 'Giants');

  await pressControl('radio', 'Celtic');

  expect(screen.queryByRole('radio', { name: 'Giants' })).not.toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All kinds' })).toBeChecked();
  expect(screen.getByRole('heading', { name: 'Irish' })).toBeOnTheScreen();
});

test('clears the text and the chips from the empty state', async () => {
  await renderSection('Gods');
  await pressControl('radio', 'Celtic');
  await fillField(FILTER_LABEL, 'zzzz');
  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();

  await pressButton('Show all');

  expect(screen.getByText('Óðinn · Odin')).toBeOnTheScreen();
});

test('filters names by gender and initial', async () => {
  await renderSection('Names');

  await pressControl('radio', 'Þ');
  await pressControl('radio', 'Female');

  expect(screen.getAllByRole('button', { name: /^Þ.*, Female/ })).not.toHaveLength(0);
  expect(screen.queryByRole('button', { name: /, Male|^[^Þ].*, Female/ })).not.toBeOnTheScreen();
});

test('shows each name in Younger Futhark', async () => {
  await renderSection('Names');

  await fillField(FILTER_LABEL, 'gudrun');

  expect(screen.getByText('ᚴᚢᚦᚱᚢᚾ', { includeHiddenElements: true })).toBeOnTheScreen();
});
