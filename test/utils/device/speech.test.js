import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from '../../../src/utils/device/speech.js';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));

test.each(['onDone', 'onStopped'])('resolves on %s', async (callbackName) => {
  Speech.speak.mockImplementation((_text, options) => options[callbackName]());

  await expect(speech.speak('Hail', { rate: 1 })).resolves.toBeUndefined();
});

test('rejects on an engine error', async () => {
  Speech.speak.mockImplementation((_text, options) => options.onError(new Error('engine')));

  await expect(speech.speak('Hail', { rate: 1 })).rejects.toThrow('engine');
});

test('passes the platform’s rate and a language without a region', () => {
  Speech.speak.mockReset();

  speech.speak('Hail', { rate: 1.5 });

  expect(Speech.speak).toHaveBeenCalledWith(
    'Hail',
    expect.objectContaining({ language: 'en', rate: Platform.select({ ios: 1.1, android: 1.5 }) }),
  );
});
