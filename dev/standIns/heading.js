import { hasScenario } from '../scenario.js';

const SAMPLE_INTERVAL_MS = 200;

/** A phone that lies face up and sways around north-north-east. Scenarios: noSensor, uncalibrated. */
export function createBrowserHeading() {
  return {
    isAvailable: async () => !hasScenario('noSensor'),

    subscribe(onSample) {
      const startTime = Date.now();
      const z = hasScenario('uncalibrated') ? -160 : -40;
      const intervalId = setInterval(() => {
        const radians = 0.3 + 0.6 * Math.sin((Date.now() - startTime) / 4000);
        onSample({
          magneticField: { x: -20 * Math.sin(radians), y: 20 * Math.cos(radians), z },
          upVector: { x: 0, y: 0, z: 1 },
        });
      }, SAMPLE_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
  };
}
