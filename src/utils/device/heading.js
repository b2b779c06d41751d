import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

const SAMPLE_INTERVAL_MS = 50;
const SENSORS = [Accelerometer, Magnetometer];

/** At rest, Android's accelerometer reports the reaction to gravity and iOS's reports gravity itself. */
function getUpVector({ x, y, z }) {
  return Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

export const heading = {
  async isAvailable() {
    const results = await Promise.all(SENSORS.map((sensor) => sensor.isAvailableAsync()));
    return results.every(Boolean);
  },

  /** Calls onSample({ magneticField, upVector }) with the field in µT. Returns the unsubscribe function. */
  subscribe(onSample) {
    let upVector = null;
    SENSORS.forEach((sensor) => sensor.setUpdateInterval(SAMPLE_INTERVAL_MS));
    const subscriptions = [
      Accelerometer.addListener((acceleration) => {
        upVector = getUpVector(acceleration);
      }),
      Magnetometer.addListener(({ x, y, z }) => {
        if (upVector) {
          onSample({ magneticField: { x, y, z }, upVector });
        }
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
