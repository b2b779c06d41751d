import { screen } from '@testing-library/react-native';

import { fillField } from '../support/renderApp.js';
import { openRuneSegment, selectOption } from '../support/runes.js';

test('check 3: the Translator writes "thing" as ᚦᛁᛜ in Elder Futhark', async () => {
  await openRuneSegment('Translator');
  await selectOption('Elder');

  await fillField('Your text', 'thing');

  expect(screen.getByText('ᚦᛁᛜ')).toBeOnTheScreen();
});
