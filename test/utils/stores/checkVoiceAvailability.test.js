import { VOICE_LISTING_TIMEOUT_MS } from '../../../src/constants/speech.js';
import { checkVoiceAvailability } from '../../../src/utils/stores/checkVoiceAvailability.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function checkVoices(listVoices) {
  const result = checkVoiceAvailability({ listVoices });
  await jest.advanceTimersByTimeAsync(VOICE_LISTING_TIMEOUT_MS);
  return result;
}

test('finds a voice when the first listing is empty and the second is not', async () => {
  expect(await checkVoices(jest.fn().mockResolvedValueOnce([]).mockResolvedValue([{}]))).toBe(true);
});

test('finds a voice when the first listing is rejected', async () => {
  expect(
    await checkVoices(
      jest.fn().mockRejectedValueOnce(new Error('not bound')).mockResolvedValue([{}]),
    ),
  ).toBe(true);
});

test('times out when the listing never resolves', async () => {
  expect(await checkVoices(() => new Promise(() => {}))).toBe(false);
});
