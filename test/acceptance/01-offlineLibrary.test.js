import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../support/renderApp.js';

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network request failed'));
});

afterEach(() => expect(fetch).not.toHaveBeenCalled());

async function openSection(title) {
  await renderApp();
  await openTab('Library');
  await pressButton(new RegExp(`^${title},`));
}

test.each([
  ['Hávamál', /At every doorway/],
  ['Poetic Edda', /^Stanza 1\./],
  ['Prose Edda', /^Passage 1\..*God/],
  ['Völsunga saga', /^Passage 1\..*Sigi/],
  ['Eiríks saga rauða', /^Passage 1\..*Óláfr the White/],
  ['Krákumál', /^Stanza 1\..*sword/],
  ['Rune Poems', /^Stanza 1\. Feoh/],
  ['Charms', /^Passage 1\..*field/],
  ['Retold Tales', /^Passage 1\./],
])('check 1: %s opens offline on a fresh install', async (title, firstPassageName) => {
  await openSection(title);

  await pressButton('Start reading');

  expect(await screen.findByRole('button', { name: firstPassageName })).toBeOnTheScreen();
});

test.each([
  ['Gods', /Baldr/],
  ['Creatures', /Auðhumla|Fenrir/],
  ['Nine Realms', /Ásgarðr/],
  ['Heroes', /Atli|Brynhildr/],
  ['Artefacts', /Gungnir/],
  ['Concepts', /Creation|creation/],
  ['Names', /Aðal|Agnarr/],
  ['Ragnarök', /Fenrir/],
  ['Meditation', /Meditations/],
  ['Favourites', 'Nothing starred yet'],
])('check 1: %s opens offline on a fresh install', async (title, expectedText) => {
  await openSection(title);

  expect(await screen.findAllByText(expectedText)).not.toEqual([]);
});

test('check 1: the Journal shows its empty state', async () => {
  await renderApp();

  await openTab('Journal');

  expect(await screen.findByText('No entries yet — write your first.')).toBeOnTheScreen();
});
