import { screen } from '@testing-library/react-native';

import { renderSection } from '../../support/openLore.js';
import { pressButton } from '../../support/renderApp.js';

const REALM_TITLES = [
  'Ásgarðr',
  'Vanaheimr',
  'Álfheimr',
  'Niðavellir',
  'Miðgarðr',
  'Jötunheimr',
  'Niflheimr',
  'Múspellsheimr',
  'Hel',
];

test('opens the entry of each of the nine realms', async () => {
  await renderSection('Nine Realms');

  for (const title of REALM_TITLES) {
    await pressButton(new RegExp(`^${title},`));
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText('Norse · Realm')).toBeOnTheScreen();
    await pressButton('Back');
  }
});

test('labels the map as modern', async () => {
  await renderSection('Nine Realms');

  expect(screen.getByText('Modern')).toBeOnTheScreen();
});

test('lists the places that the map leaves out', async () => {
  await renderSection('Nine Realms');

  await pressButton('All realms and places');

  expect(screen.getByRole('radio', { name: 'Otherworlds' })).toBeOnTheScreen();
});
