import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushEffects, openSearchResult } from './renderApp.js';

const VIEWABILITY_DELAY_MS = 400;
// The row height and viewport that test/setup.js gives every FlashList.
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 390, height: 844 };

export function openHavamal(stanzaNumber) {
  return openSearchResult(`havamal ${stanzaNumber}`, new RegExp(`^Hávamál ${stanzaNumber},`));
}

export async function waitForViewability() {
  await act(() => new Promise((resolve) => setTimeout(resolve, VIEWABILITY_DELAY_MS)));
  await flushEffects();
}

export async function scrollReaderToRow(rowIndex) {
  await waitForViewability();
  fireEvent.scroll(screen.getByTestId('passage-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { width: VIEWPORT.width, height: 100_000 },
      layoutMeasurement: VIEWPORT,
    },
  });
  await waitForViewability();
}
