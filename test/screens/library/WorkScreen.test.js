import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../../support/renderApp.js';

async function openWork(name) {
  await renderApp();
  await openTab('Library');
  await pressButton(name);
}

test('says how the text was translated', async () => {
  await openWork('Hávamál, 164 stanzas');

  await pressButton('About this text');

  expect(screen.getByText(/by a language model.*No scholar has reviewed it/)).toBeOnTheScreen();
});

test('groups the poems of the Poetic Edda', async () => {
  await openWork(/^Poetic Edda/);

  expect(await screen.findByRole('heading', { name: 'Mythological poems' })).toBeOnTheScreen();
});

test('marks a finished chapter as read', async () => {
  await openWork('Hávamál, 164 stanzas');
  await pressButton(/Stanzas 103–110/);

  await pressButton(/^Next chapter/);
  await pressButton('Back');

  expect(await screen.findByText('Stanzas 103–110 · Read')).toBeOnTheScreen();
});
