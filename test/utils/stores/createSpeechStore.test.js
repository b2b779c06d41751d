import { VOICE_LISTING_TIMEOUT_MS } from '../../../src/constants/speech.js';
import { createSpeechStore } from '../../../src/utils/stores/createSpeechStore.js';

function createPlayer(speechOverrides) {
  const calls = [];
  const onUnavailable = jest.fn();
  const speech = {
    listVoices: async () => [{}],
    stop: async () => void calls.push('stop'),
    speak: async (text) => void calls.push(text),
    ...speechOverrides,
  };
  return {
    calls,
    onUnavailable,
    ...createSpeechStore({ speech, getRate: () => 1, onUnavailable }).getState(),
  };
}

afterEach(() => jest.useRealTimers());

test('stops the current speech before starting another', async () => {
  const { calls, play } = createPlayer();

  await play('first owner', ['one']);
  await play('second owner', ['two']);

  expect(calls).toEqual(['stop', 'one', 'stop', 'two']);
});

test('speaks a 9,000-character passage whole, in utterances that Android accepts', async () => {
  const passage = 'The wolf runs over the hill. '.repeat(311);
  const { calls, play } = createPlayer({ stop: async () => {} });

  await play('owner', [passage]);

  expect(calls.filter((utterance) => utterance.length < 4000).join('')).toBe(passage);
});

test('reports speech as unavailable when the voice listing never resolves', async () => {
  jest.useFakeTimers();
  const { onUnavailable, play } = createPlayer({ listVoices: () => new Promise(() => {}) });

  play('owner', ['one']);
  await jest.advanceTimersByTimeAsync(VOICE_LISTING_TIMEOUT_MS);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
