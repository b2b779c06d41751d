import { screen } from '@testing-library/react-native';

import { openSearchResult, renderApp } from '../support/renderApp.js';

test('check 12: searching "tyr" lists the god Týr, whose result opens his entry', async () => {
  await renderApp();

  await openSearchResult('tyr', /^Týr.*boldest of the gods/);

  expect(screen.getByRole('heading', { name: 'Týr' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Foe at Ragnarök, Garmr/ })).toBeOnTheScreen();
});
