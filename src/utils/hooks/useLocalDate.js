import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useRuntime.js';
import { getLocalDate, getMsUntilNextDay } from '../calendar/localDate.js';

/** Returns today's "YYYY-MM-DD". It updates at local midnight and when the app returns to the foreground. */
export function useLocalDate() {
  const { clock } = useServices();
  const [localDate, setLocalDate] = useState(() => getLocalDate(clock.getCurrentTime()));

  useEffect(() => {
    let timeoutId;
    function refreshDate() {
      const currentTime = clock.getCurrentTime();
      setLocalDate(getLocalDate(currentTime));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshDate, getMsUntilNextDay(currentTime));
    }
    refreshDate();
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock]);

  return localDate;
}
