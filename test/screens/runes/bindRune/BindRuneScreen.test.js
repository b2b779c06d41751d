import { screen } from '@testing-library/react-native';

import { startBindRune, toggleRunes } from './support.js';
import { listBindRunes } from '../../../../src/utils/database/bindRuneRepository.js';
import { listFavourites } from '../../../../src/utils/database/favouriteRepository.js';
import { fillField, pressButton } from '../../../support/renderApp.js';

async function openSavedBindRune() {
  const { databases } = await startBindRune('Fehu', 'Jera');
  await pressButton('Save');
  return databases.userConnection;
}

test('an edit replaces the saved bind rune', async () => {
  const userConnection = await openSavedBindRune();
  await pressButton('Edit');
  await toggleRunes('Wunjo');
  await fillField('Bind rune name', 'Harvest home');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Harvest home' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Bind rune of Fehu, Jera, Wunjo' })).toBeOnTheScreen();
  expect(await listBindRunes(userConnection)).toHaveLength(1);
});

test('an unnamed bind rune is named after its current runes', async () => {
  await openSavedBindRune();
  await pressButton('Edit');
  await toggleRunes('Wunjo');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Fehu · Jera · Wunjo' })).toBeOnTheScreen();
});

test('Back asks before it discards an edit', async () => {
  await openSavedBindRune();
  await pressButton('Edit');
  await toggleRunes('Wunjo');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('img', { name: 'Bind rune of Fehu, Jera' })).toBeOnTheScreen();
});

test('Back leaves an unchanged edit without a confirmation', async () => {
  await openSavedBindRune();
  await pressButton('Edit');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('deleting a bind rune deletes its favourite', async () => {
  const userConnection = await openSavedBindRune();
  await pressButton('Add to Favourites');

  await pressButton('Delete bind rune');
  await pressButton('Delete');

  expect(screen.getByText(/^None saved yet/)).toBeOnTheScreen();
  expect(await listFavourites(userConnection)).toEqual([]);
});
