import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../App.js';
import { SEARCH_PROMPT } from '../../src/constants/search.js';
import { createFakeServices } from '../fakes/createFakeServices.js';

configure({ asyncUtilTimeout: 15_000 });

// Captured before any test installs fake timers.
const setRealTimeout = setTimeout;
// React Native's mock of a native animation, such as a screen transition, ends after 16 ms.
const ANIMATION_DURATION_MS = 20;
const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Lets pending queries, transitions and their renders finish. */
export function flushEffects() {
  return act(() => new Promise((resolve) => setRealTimeout(resolve, ANIMATION_DURATION_MS)));
}

/** Launches the whole app on Today. options are those of createFakeServices; pass earlier services to relaunch. */
export async function renderApp(options) {
  const services = createFakeServices(options);
  render(<App services={services} />);
  await flushEffects();
  return services;
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushEffects();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushEffects();
}

/** Opens a DateTimeField and chooses value, which is "YYYY-MM-DD" or "HH:mm". */
export async function pickDateTime(fieldName, value) {
  await pressButton(fieldName);
  await fillField('Picker value', value);
  await pressButton('Done');
}

/** Searches from Today and opens the result whose label matches resultName. */
export async function openSearchResult(query, resultName) {
  await pressButton('Search');
  await fillField(SEARCH_PROMPT, query);
  const [firstResult] = await screen.findAllByRole('button', { name: resultName });
  await userEvent.press(firstResult);
  await flushEffects();
}

/** state is "active", "inactive" or "background". */
export async function changeAppState(state) {
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await flushEffects();
}
