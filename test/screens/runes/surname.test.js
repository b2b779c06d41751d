import { screen, userEvent } from '@testing-library/react-native';

import { listEntries } from '../../../src/utils/database/entryRepository.js';
import { addFavourite } from '../../../src/utils/database/favouriteRepository.js';
import { createFakeDatabases } from '../../fakes/databases.js';
import {
  getContentDatabase,
  openConnection,
  openEmptyUserDatabase,
} from '../../support/databases.js';
import { fillField, openTab, pressButton, renderApp } from '../../support/renderApp.js';
import { openRuneSegment, selectOption } from '../../support/runes.js';

async function enterNames(givenName, parentName) {
  const services = await openRuneSegment('Surname');
  await fillField('Given name', givenName);
  await fillField('Parent’s name', parentName);
  return services;
}

async function openFavourite(name) {
  await openTab('Library');
  await pressButton(/^Favourites/);
  await pressButton(name);
}

test('shows the corrected full name, its runes and its derivation', async () => {
  await enterNames(' ástríðr ', 'HARALDR');

  await selectOption('Daughter');

  expect(screen.getByRole('heading', { name: 'Ástríðr Haraldsdóttir' })).toBeOnTheScreen();
  expect(screen.getByText('ᛅᛋᛏᚱᛁᚦᚱ᛫ᚼᛅᚱᛅᛚᛏᛋᛏᚢᛏᛏᛁᚱ')).toBeOnTheScreen();
  expect(screen.getByText('Haralds + dóttir = Haraldsdóttir')).toBeOnTheScreen();
});

test('warns about a woman’s name given as a father’s, until Mother is chosen', async () => {
  await enterNames('Grímr', 'Helga');
  expect(screen.getByText(/Helga is a woman’s name/)).toBeOnTheScreen();

  await selectOption('Mother');

  expect(screen.queryByText(/Helga is a woman’s name/)).toBeNull();
  expect(screen.getByRole('heading', { name: 'Grímr Helguson' })).toBeOnTheScreen();
});

test.each([
  ['R2', 'Use letters only: “2” is not a letter.'],
  ['a'.repeat(31), 'Use at most 30 letters. This name has 31.'],
  ['  ', 'Enter a given name.'],
])('explains why %j is not a given name', async (givenName, expectedMessage) => {
  await enterNames(givenName, 'Haraldr');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('suggests a woman’s name for a mother', async () => {
  await openRuneSegment('Surname');
  await selectOption('Mother');

  await pressButton('Suggest a parent’s name');

  const entries = await listEntries(getContentDatabase(), 'name');
  const title = screen.getByLabelText('Parent’s name').props.value;
  expect(entries).toContainEqual(expect.objectContaining({ title, category: 'female' }));
});

test('does not re-render the other field on a keystroke', async () => {
  await enterNames('Leif', 'Eiríkr');
  const previousProps = screen.getByLabelText('Parent’s name').props;

  await userEvent.type(screen.getByLabelText('Given name'), 'r', { skipBlur: true });

  expect(screen.getByLabelText('Parent’s name').props).toBe(previousProps);
});

test('copies the name with its runes', async () => {
  const { clipboard } = await enterNames('Ari', 'Már');

  await pressButton('Copy name');

  expect(clipboard.copyText).toHaveBeenCalledWith('Ari Másson\nᛅᚱᛁ᛫ᛘᛅᛋᛋᚢᚾ');
});

test('reopens a saved name from Favourites', async () => {
  await enterNames('Leifr', 'Eiríkr');
  await pressButton('Save');

  await openFavourite(/^Leifr Eiríksson/);

  expect(screen.getByRole('heading', { name: 'Leifr Eiríksson' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

test('explains a favourite whose id is malformed', async () => {
  const userConnection = openConnection();
  await addFavourite(await openEmptyUserDatabase(userConnection), {
    targetType: 'surname',
    targetId: '%{/',
    label: 'Damaged name',
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  await renderApp({ databases: createFakeDatabases(userConnection) });

  await openFavourite(/^Damaged name/);

  expect(screen.getByText('This name cannot be read')).toBeOnTheScreen();
});
