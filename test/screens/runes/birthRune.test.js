import { screen } from '@testing-library/react-native';

import { pickDateTime, pressButton } from '../../support/renderApp.js';
import { openRuneSegment } from '../../support/runes.js';

async function pickBirthDate(birthDate) {
  const services = await openRuneSegment('Birth Rune');
  await pickDateTime(/^Date of birth/, birthDate);
  return services;
}

test('shows the half-month and the reading, labelled as modern', async () => {
  await pickBirthDate('1990-07-05');

  expect(screen.getByText('29 June to 13 July')).toBeOnTheScreen();
  expect(screen.getByText(/the rune of the herd/)).toBeOnTheScreen();
  expect(screen.getByText('Modern')).toBeOnTheScreen();
});

test('opens the detail of the birth rune', async () => {
  await pickBirthDate('1984-06-20');

  await pressButton('About Dagaz');

  expect(screen.getByText('Elder Futhark · 23 of 24')).toBeOnTheScreen();
});

test('shares the birth rune as an image', async () => {
  const { sharing } = await pickBirthDate('1990-07-05');

  await pressButton('Share');
  await pressButton('Share image');

  expect(sharing.shareView).toHaveBeenCalledTimes(1);
});

test('starts a date dialog on the year and ends it at today', async () => {
  const datePicker = { openDialog: jest.fn() };
  await openRuneSegment('Birth Rune', { datePicker });

  await pressButton(/^Date of birth/);

  expect(datePicker.openDialog).toHaveBeenCalledWith(
    expect.objectContaining({ shouldStartOnYear: true, maximumDate: '2027-01-11' }),
  );
});
