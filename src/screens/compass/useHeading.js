import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ReduceMotion, useSharedValue, withSpring } from 'react-native-reanimated';

import { trackHeading } from '../../utils/compass/trackHeading.js';
import { useServices } from '../../utils/hooks/useRuntime.js';

// A critically damped spring filters sensor noise and fills the gaps between Android's five samples a
// second. It stays on with Reduce Motion, because the raw heading would jitter.
const SMOOTHING = { mass: 1, stiffness: 64, damping: 16, reduceMotion: ReduceMotion.Never };

/**
 * Follows the sensors while the screen has focus. heading is a shared value in degrees. status is
 * starting, unavailable, or a status of trackHeading, and only a change of status causes a render.
 */
export function useHeading() {
  const sensor = useServices().heading;
  const heading = useSharedValue(0);
  const [status, setStatus] = useState('starting');

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      let unsubscribe;
      let previous = null;

      function applySample(sample) {
        const current = trackHeading(previous, sample);
        heading.set(previous ? withSpring(current.heading, SMOOTHING) : current.heading);
        if (current.status !== previous?.status) {
          setStatus(current.status);
        }
        previous = current;
      }

      async function startSensor() {
        if (!(await sensor.isAvailable())) {
          setStatus('unavailable');
        } else if (isFocused) {
          unsubscribe = sensor.subscribe(applySample);
        }
      }

      startSensor().catch((error) => {
        console.warn('heading.isAvailable or heading.subscribe failed', error);
        setStatus('unavailable');
      });
      return () => {
        isFocused = false;
        unsubscribe?.();
      };
    }, [heading, sensor]),
  );

  return { heading, status };
}
