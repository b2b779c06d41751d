import { screen } from '@testing-library/react-native';

import { pickDateTime } from '../support/renderApp.js';
import { openRuneSegment } from '../support/runes.js';

test('check 5: the birth rune for 5 July 1990 is Fehu', async () => {
  await openRuneSegment('Birth Rune');

  await pickDateTime(/^Date of birth/, '1990-07-05');

  expect(await screen.findByRole('heading', { name: 'Fehu' })).toBeOnTheScreen();
});
