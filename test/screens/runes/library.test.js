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

  expect(screen.getByRole('heading', { name: groupName })).toBeVisible();
  expect(screen.getByRole('button', { name: lastRuneName })).toBeVisible();
});

test('shows a rune’s facts, stanzas, and attested and modern sections', async () => {
  await openRune('Fehu');

  expect(screen.getByText('f as in fee')).toBeVisible();
  expect(screen.getByText('Freyr’s ætt, the first of three')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /Rune Poem 1,/ })).toHaveLength(3);
  expect(screen.getByText('Attested')).toBeVisible();
  expect(screen.getByText('Modern')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Reversed' })).toBeVisible();
});

test('says why a symmetrical rune has no reversed meaning', async () => {
  await openRune('Gebo');

  expect(screen.getByRole('heading', { name: 'No reversed meaning' })).toBeVisible();
  expect(screen.getByText(/the same whichever way up/)).toBeVisible();
});

test('steps from the first rune back to the last, and on again', async () => {
  await openRune('Fehu');

  await pressButton('Previous, Othala');
  expect(screen.getByText('Elder Futhark · 24 of 24')).toBeVisible();

  await pressButton('Next, Fehu');
  expect(screen.getByText('Elder Futhark · 1 of 24')).toBeVisible();
});

test('opens a rune’s form in another script', async () => {
  await openRune('Ansuz');

  await pressButton('Younger Futhark, Óss');

  expect(screen.getByRole('heading', { name: 'Óss' })).toBeVisible();
  expect(screen.getByText('Short-twig')).toBeVisible();
});

test('adds a rune to Favourites', async () => {
  await openRune('Uruz');

  await pressButton('Add to Favourites');

  expect(screen.getByRole('button', { name: 'Remove from Favourites' })).toBeVisible();
});

test('reads a rune aloud, starting with its name', async () => {
  const { speech } = await openRune('Fehu');

  await pressButton('Listen');

  expect(speech.utterances[0].text).toMatch(/^Fehu\./);
});

test('starts a note about the rune', async () => {
  await openRune('Fehu');

  await pressButton('Write a note');

  expect(await screen.findByRole('button', { name: 'Written about Fehu' })).toBeVisible();
});

test('leaves accent-free respellings out of a rune’s other names', async () => {
  await openRuneSegment('Library');
  await selectOption('Younger');

  await pressButton(/^Óss,/);

  expect(screen.getByText('Áss')).toBeVisible();
});
