import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { heading } from '../../../src/utils/device/heading.js';

jest.mock('expo-sensors', () => {
  function createSensor() {
    const listeners = new Set();
    return {
      listeners,
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
  }
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const FIELD = { x: 1, y: 20, z: -40 };
// The same pose: face up, with the top and right edges raised.
const ACCELERATION = Platform.select({
  ios: { x: -0.1, y: -0.6, z: -0.8 },
  android: { x: 0.1, y: 0.6, z: 0.8 },
});

const onSample = jest.fn();
let unsubscribe;

function emitMeasurement(sensor, vector) {
  sensor.listeners.forEach((listener) => listener({ ...vector, timestamp: 1 }));
}

beforeEach(() => {
  onSample.mockClear();
  unsubscribe = heading.subscribe(onSample);
});

afterEach(() => unsubscribe());

test('upVector.z is positive when the phone is face up', () => {
  emitMeasurement(Accelerometer, ACCELERATION);
  emitMeasurement(Magnetometer, FIELD);

  expect(onSample.mock.calls).toEqual([
    [{ magneticField: FIELD, upVector: { x: 0.1, y: 0.6, z: 0.8 } }],
  ]);
});

test('emits no sample before the accelerometer has reported', () => {
  emitMeasurement(Magnetometer, FIELD);

  expect(onSample).not.toHaveBeenCalled();
});

test('unsubscribing removes both listeners', () => {
  unsubscribe();

  expect([...Accelerometer.listeners, ...Magnetometer.listeners]).toEqual([]);
});

test('is available with both sensors', async () => {
  expect(await heading.isAvailable()).toBe(true);
});

test('is unavailable without a magnetometer', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);

  expect(await heading.isAvailable()).toBe(false);
});
