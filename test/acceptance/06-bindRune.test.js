import { screen } from '@testing-library/react-native';

import { startBindRune, toggleRunes } from '../screens/runes/bindRune/support.js';
import { fillField, openTab, pressButton } from '../support/renderApp.js';

test('check 6: Save is disabled while one rune is selected', async () => {
  await startBindRune('Fehu');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('check 6: with a second rune it saves, and appears in Favourites after starring', async () => {
  await startBindRune('Fehu');
  await toggleRunes('Jera');
  await fillField('Bind rune name', 'Good year');

  await pressButton('Save');
  await pressButton('Add to Favourites');

  await pressButton('Back');
  await openTab('Library');
  await pressButton(/^Favourites/);
  await pressButton(/^Good year/);
  expect(screen.getByRole('img', { name: 'Bind rune of Fehu, Jera' })).toBeOnTheScreen();
});
