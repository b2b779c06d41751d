import { createAutosave } from '../../../src/utils/journal/createAutosave.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is never more than one second behind continuous typing', async () => {
  let storedTime = 0;
  const autosave = createAutosave(async (typingTime) => {
    storedTime = typingTime;
  }, 'idle');

  for (let typingTime = 0; typingTime < 10_000; typingTime += 100) {
    autosave.schedule(typingTime);
    await jest.advanceTimersByTimeAsync(100);
    expect(typingTime - storedTime).toBeLessThanOrEqual(1000);
  }
});

test('stores a later value after a slow earlier write', async () => {
  const storedValues = [];
  const autosave = createAutosave(async (value) => {
    await new Promise((resolve) => setTimeout(resolve, value === 'first' ? 5000 : 1));
    storedValues.push(value);
  }, 'idle');

  autosave.schedule('first');
  await jest.advanceTimersByTimeAsync(1500);
  autosave.schedule('second');
  await jest.runAllTimersAsync();

  expect(storedValues).toEqual(['first', 'second']);
  expect(autosave.statusStore.getState()).toBe('saved');
});
