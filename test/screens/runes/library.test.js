import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/renderApp.js';
import { openRuneSegment, selectOption } from '../../support/runes.js';

async function openRune(name) {
  const services = await openRuneSegment('Library');
  await pressButton(new RegExp(`^${name},`));
  return services;
}

test.each([
  ['Elder', 'Týr’s ætt', /^Othala,/],
  ['Younger', 'Hagal’s ætt', /^Ýr,/],
  ['Anglo-Saxon', 'Later additions', /^Cealc,/],
  ['Ogham', 'Forfeda', /^Peith,/],
])('lists the %s script in groups', async (scriptLabel, groupName, lastRuneName) => {
  await openRuneSegment('Library');

  await selectOption(scriptLabel);

  expect(screen.getByRole('heading', { name: groupName })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: lastRuneName })).toBeOnTheScreen();
});

test('shows a rune’s facts, stanzas, and attested and modern sections', async () => {
  await openRune('Fehu');

  expect(screen.getByText('f as in fee')).toBeOnTheScreen();
  expect(screen.getByText('Freyr’s ætt, the first of three')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Rune Poem 1,/ })).toHaveLength(3);
  expect(screen.getByText('Attested')).toBeOnTheScreen();
  expect(screen.getByText('Modern')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Reversed' })).toBeOnTheScreen();
});

test('says why a symmetrical rune has no reversed meaning', async () => {
  await openRune('Gebo');

  expect(screen.getByRole('heading', { name: 'No reversed meaning' })).toBeOnTheScreen();
  expect(screen.getByText(/the same whichever way up/)).toBeOnTheScreen();
});

test('steps from the first rune back to the last, and on again', async () => {
  await openRune('Fehu');

  await pressButton('Previous, Othala');
  expect(screen.getByText('Elder Futhark · 24 of 24')).toBeOnTheScreen();

  await pressButton('Next, Fehu');
  expect(screen.getByText('Elder Futhark · 1 of 24')).toBeOnTheScreen();
});

test('opens a rune’s form in another script', async () => {
  await openRune('Ansuz');

  await pressButton('Younger Futhark, Óss');

  expect(screen.getByRole('heading', { name: 'Óss' })).toBeOnTheScreen();
  expect(screen.getByText('Short-twig')).toBeOnTheScreen();
});

test('adds a rune to Favourites', async () => {
  await openRune('Uruz');

  await pressButton('Add to Favourites');

  expect(screen.getByRole('button', { name: 'Remove from Favourites' })).toBeOnTheScreen();
});

test('reads a rune aloud, starting with its name', async () => {
  const { speech } = await openRune('Fehu');

  await pressButton('Listen');

  expect(speech.utterances[0].text).toMatch(/^Fehu\./);
});

test('starts a note about the rune', async () => {
  await openRune('Fehu');

  await pressButton('Write a note');

  expect(await screen.findByRole('button', { name: 'Written about Fehu' })).toBeOnTheScreen();
});

test('leaves accent-free respellings out of a rune’s other names', async () => {
  await openRuneSegment('Library');
  await selectOption('Younger');

  await pressButton(/^Óss,/);

  expect(screen.getByText('Áss')).toBeOnTheScreen();
});
