import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { SEARCH_PROMPT } from '../../src/constants/search.js';
import { fillField, openSearchResult, pressButton, renderApp } from '../support/renderApp.js';

function renderWithFontScale(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  return renderApp();
}

test.each([
  [1, 88],
  [2, undefined],
])('at font scale %i, a fact’s label has the column width %s', async (fontScale, width) => {
  await renderWithFontScale(fontScale);

  await openSearchResult('fehu', /^Fehu,/);

  expect(StyleSheet.flatten(screen.getByText('Sound').props.style).width).toBe(width);
});

test.each([
  [1, 2],
  [2, 4],
])('at font scale %i, a search snippet has %i lines', async (fontScale, lineCount) => {
  await renderWithFontScale(fontScale);
  await pressButton('Search');

  await fillField(SEARCH_PROMPT, 'havamal 77');

  expect(await screen.findByText(/^Cattle die/)).toHaveProp('numberOfLines', lineCount);
});
