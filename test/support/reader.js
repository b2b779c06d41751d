import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushEffects, openSearchResult } from './renderApp.js';

const BLOCK_HEIGHT = 100;
const VIEWPORT_HEIGHT = 800;
const SAVE_DELAY_MS = 350;

/** Gives the heading, each passage and the end the same height, since Jest performs no layout. */
export async function measureReader() {
  const sendLayout = (element, height) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
  sendLayout(await screen.findByTestId('passage-list'), VIEWPORT_HEIGHT);
  screen.getAllByTestId('reader-block').forEach((block) => sendLayout(block, BLOCK_HEIGHT));
  await flushEffects();
}

export function openHavamal(stanzaNumber) {
  return openSearchResult(`havamal ${stanzaNumber}`, new RegExp(`^Hávamál ${stanzaNumber},`));
}

export async function scrollReaderToPassage(passageIndex) {
  fireEvent.scroll(screen.getByTestId('passage-list'), {
    nativeEvent: { contentOffset: { y: (passageIndex + 1) * BLOCK_HEIGHT } },
  });
  await act(() => new Promise((resolve) => setTimeout(resolve, SAVE_DELAY_MS)));
  await flushEffects();
}
