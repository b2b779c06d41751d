import { screen } from '@testing-library/react-native';

import { fillField } from '../support/renderApp.js';
import { openRuneSegment, selectOption } from '../support/runes.js';

test('check 4: the Translator writes "ab" as ᚛ᚐᚁ᚜ in Ogham', async () => {
  await openRuneSegment('Translator');
  await selectOption('Ogham');

  await fillField('Your text', 'ab');

  expect(screen.getByText('᚛ᚐᚁ᚜')).toBeOnTheScreen();
});
