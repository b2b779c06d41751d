import { fireEvent, screen } from '@testing-library/react-native';

import { startBindRune, toggleRunes } from './support.js';
import { listBindRunes } from '../../../../src/utils/database/bindRuneRepository.js';
import { fillField, flushEffects, pressButton, pressControl } from '../../../support/renderApp.js';

function getArtworkProps() {
  return screen.getByTestId('bindRunePath').props;
}

test('a second tap on a rune removes it', async () => {
  await startBindRune('Fehu', 'Jera', 'Algiz');

  await toggleRunes('Jera');

  expect(screen.getByRole('img', { name: 'Bind rune of Fehu, Algiz' })).toBeOnTheScreen();
});

test('a sixth rune is refused with a message', async () => {
  await startBindRune('Fehu', 'Uruz', 'Ansuz', 'Jera', 'Algiz');

  await toggleRunes('Dagaz');

  expect(screen.getByRole('checkbox', { name: 'Dagaz' })).not.toBeChecked();
  expect(screen.getByText(/^The stave holds 5 runes/)).toBeOnTheScreen();
});

test('the drawing follows a move at once', async () => {
  await startBindRune('Fehu', 'Jera');
  const earlierPath = getArtworkProps().d;

  await pressButton('Move Jera up');

  expect(getArtworkProps().d).not.toBe(earlierPath);
});

test('saves the mirroring and position of each rune', async () => {
  const { databases } = await startBindRune('Fehu', 'Jera');
  await pressControl('radio', 'Adjust Fehu');
  await pressControl('switch', 'Mirror Fehu');
  await pressButton('Move Fehu down');

  await pressButton('Save');

  const [{ layers }] = await listBindRunes(databases.userConnection);
  expect(layers).toEqual([
    { runeId: 'elder-fehu', isMirrored: true, offset: -5 },
    { runeId: 'elder-jera', isMirrored: false, offset: 6 },
  ]);
});

test('a keystroke in the name does not render the drawing', async () => {
  await startBindRune('Fehu', 'Jera');
  const earlierProps = getArtworkProps();

  await fillField('Bind rune name', 'G');

  expect(getArtworkProps()).toBe(earlierProps);
});

test('a double tap on Save saves one bind rune', async () => {
  const { databases } = await startBindRune('Fehu', 'Jera');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushEffects();

  expect(await listBindRunes(databases.userConnection)).toHaveLength(1);
});

test('a failed save is shown and keeps the draft', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { databases } = await startBindRune('Fehu', 'Jera');
  await fillField('Bind rune name', 'Good year');
  await databases.userConnection.execAsync('PRAGMA query_only = ON');

  await pressButton('Save');

  expect(screen.getByText(/^Your bind rune could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bind rune name')).toHaveDisplayValue('Good year');
});

test('a saved bind rune is listed and the editor is cleared', async () => {
  await startBindRune('Fehu', 'Jera');
  await fillField('Bind rune name', '  Good  year ');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Good year, Fehu · Jera' })).toBeOnTheScreen();
  expect(screen.getByText('0 chosen')).toBeOnTheScreen();
});

test('shares a draft as an image with its name', async () => {
  const { sharing } = await startBindRune('Fehu', 'Jera');
  await fillField('Bind rune name', 'Good year');

  await pressButton('Share');
  await pressButton('Share image');

  expect(screen.getByText('Good year')).toBeOnTheScreen();
  expect(sharing.shareView).toHaveBeenCalledTimes(1);
});

test('a formula gives its reasons and opens in the editor', async () => {
  await startBindRune();
  await pressButton(/^Safe journey/);
  expect(screen.getByText(/this is the road itself/)).toBeOnTheScreen();

  await pressButton('Use this formula');

  expect(screen.getByLabelText('Bind rune name')).toHaveDisplayValue('Safe journey');
  expect(screen.getByRole('img', { name: 'Bind rune of Algiz, Raidho' })).toBeOnTheScreen();
});

test('a draft that a formula replaced is restored by Undo', async () => {
  await startBindRune('Fehu', 'Dagaz');
  await pressButton(/^Safe journey/);
  await pressButton('Use this formula');

  await pressButton('Undo');

  expect(screen.getByRole('img', { name: 'Bind rune of Fehu, Dagaz' })).toBeOnTheScreen();
});
