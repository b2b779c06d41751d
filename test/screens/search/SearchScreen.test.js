import { act, screen } from '@testing-library/react-native';

import { SEARCH_PROMPT } from '../../../src/constants/search.js';
import { createFakeDatabases } from '../../fakes/databases.js';
import { getContentDatabase } from '../../support/databases.js';
import {
  fillField,
  flushEffects,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp.js';

async function searchFor(query, options) {
  await renderApp(options);
  await pressButton('Search');
  await fillField(SEARCH_PROMPT, query);
}

test('asks for a second letter', async () => {
  await searchFor(' t ');

  expect(screen.getByText(/Type at least 2 letters/)).toBeOnTheScreen();
});

test('says "No matches"', async () => {
  await searchFor('xylophone');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('narrows the results to one group', async () => {
  await searchFor('wolf');

  await pressControl('radio', /^In the texts/);

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'In the texts',
  ]);
});

test('keeps the newer results when a slow query finishes last', async () => {
  let finishSlowQuery;
  const slowQuery = new Promise((resolve) => {
    finishSlowQuery = resolve;
  });
  const contentDatabase = {
    ...getContentDatabase(),
    async getAllAsync(sql, params) {
      if (String(params).includes('xylophone')) {
        await slowQuery;
      }
      return getContentDatabase().getAllAsync(sql, params);
    },
  };
  await searchFor('xylophone', {
    databases: { ...createFakeDatabases(), openContentConnection: async () => contentDatabase },
  });
  await fillField(SEARCH_PROMPT, 'havamal 77');

  await act(async () => finishSlowQuery());
  await flushEffects();

  expect(screen.getByRole('button', { name: /^Hávamál 77,/ })).toBeOnTheScreen();
});
