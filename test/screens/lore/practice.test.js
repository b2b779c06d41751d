import { act, screen } from '@testing-library/react-native';

import { createFakeSpeech } from '../../fakes/speech.js';
import { renderEntry } from '../../support/openLore.js';
import {
  changeAppState,
  flushEffects,
  pressButton,
  pressControl,
} from '../../support/renderApp.js';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function beginMeditation(options) {
  const services = await renderEntry('Meditation', 'The world tree', options);
  await pressButton('Begin meditation');
  return services;
}

async function advanceSeconds(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await flushEffects();
}

test('recites a prayer without its introduction', async () => {
  const { speech } = await renderEntry('Meditation', 'Sigrdrífa’s greeting to the day');

  await pressButton('Hear the words');

  expect(speech.utterances[0].text).toMatch(/^Hail, Day!/);
});

test('speaks the next step after the timed pause', async () => {
  const { speech } = await beginMeditation();
  await act(speech.finishUtterance);

  await advanceSeconds(29);
  expect(speech.utterances).toHaveLength(1);
  await advanceSeconds(1);

  expect(speech.utterances[1].text).toMatch(/^Imagine three roots/);
});

test('moves through the steps when no voice is installed', async () => {
  await beginMeditation({ speech: createFakeSpeech({ listVoices: async () => [] }) });
  await advanceSeconds(2);
  expect(screen.getByText('Speech not available on this device')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Voice' })).not.toBeChecked();

  await advanceSeconds(60);

  expect(screen.getByText('Step 2 of 7')).toBeOnTheScreen();
});

test('holds the countdown while paused', async () => {
  const { speech } = await beginMeditation();
  await act(speech.finishUtterance);
  await advanceSeconds(10);

  await pressButton('Pause');
  await advanceSeconds(60);
  await pressButton('Resume');

  expect(screen.getByText('Rest here · 0:20')).toBeOnTheScreen();
});

test('keeps the voice on when a step is skipped in mid-speech', async () => {
  const { speech } = await beginMeditation();

  await pressButton('Next step');

  expect(speech.isSpeaking()).toBe(true);
  expect(screen.getByRole('switch', { name: 'Voice' })).toBeChecked();
});

test('stops speaking when the voice is turned off', async () => {
  const { speech } = await beginMeditation();

  await pressControl('switch', 'Voice');

  expect(speech.isSpeaking()).toBe(false);
});

test('pauses in the background', async () => {
  await beginMeditation();

  await changeAppState('background');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('keeps the screen awake until the last step ends', async () => {
  const { keepAwake } = await beginMeditation();
  expect(keepAwake.isActive).toBe(true);

  for (let index = 0; index < 7; index += 1) {
    await pressButton('Next step');
  }

  expect(screen.getByRole('heading', { name: 'The meditation is over' })).toBeOnTheScreen();
  expect(keepAwake.isActive).toBe(false);
});

test('releases the screen and the voice on leaving', async () => {
  const { keepAwake, speech } = await beginMeditation();

  await pressButton('Back');
  await advanceSeconds(1);

  expect(keepAwake.isActive).toBe(false);
  expect(speech.isSpeaking()).toBe(false);
});
