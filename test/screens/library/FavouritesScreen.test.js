import { screen } from '@testing-library/react-native';

import { addFavourite } from '../../../src/utils/database/favouriteRepository.js';
import { createFakeDatabases } from '../../fakes/databases.js';
import { openEmptyUserDatabase } from '../../support/databases.js';
import { openTab, pressButton, renderApp } from '../../support/renderApp.js';

const STANZA = { targetType: 'passage', targetId: 'poetic-edda/havamal/77', label: 'Hávamál 77' };

async function openFavourites(favourites) {
  const databases = createFakeDatabases();
  const userDatabase = await openEmptyUserDatabase(databases.userConnection);
  for (const favourite of favourites) {
    await addFavourite(userDatabase, { ...favourite, createdAt: '2027-01-10T10:00:00.000Z' });
  }
  await renderApp({ databases });
  await openTab('Library');
  await pressButton(/^Favourites/);
}

test('groups favourites by type', async () => {
  await openFavourites([{ targetType: 'rune', targetId: 'elder-fehu', label: 'Fehu' }, STANZA]);

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Favourites',
    'Passages',
    'Runes',
  ]);
});

test('opens a favourite at its passage', async () => {
  await openFavourites([STANZA]);

  await pressButton(/^Hávamál 77/);

  expect(await screen.findByRole('button', { name: /^Stanza 77, starred/ })).toBeOnTheScreen();
});

test('removes a favourite', async () => {
  await openFavourites([STANZA]);

  await pressButton('Remove Hávamál 77');

  expect(await screen.findByText('Nothing starred yet')).toBeOnTheScreen();
});

test('restores a removed favourite with Undo', async () => {
  await openFavourites([STANZA]);
  await pressButton('Remove Hávamál 77');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Hávamál 77/ })).toBeOnTheScreen();
});

test('shows a favourite whose target is gone as unavailable', async () => {
  await openFavourites([{ ...STANZA, targetId: 'poetic-edda/havamal/999' }]);

  await pressButton('Hávamál 77, No longer available');

  expect(await screen.findByText(/This chapter has been removed/)).toBeOnTheScreen();
});

test('lists a chapter that was starred in the Reader', async () => {
  await renderApp();
  await openTab('Library');
  await pressButton(/^Start reading/);

  await pressButton('Add to Favourites');
  await pressButton('Back');
  await pressButton(/^Favourites/);

  expect(await screen.findByText('Hávamál: The Guest’s Wisdom')).toBeOnTheScreen();
});
