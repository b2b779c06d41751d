import { getUrlParameter } from '../scenario.js';

/** A running clock that starts at the URL's `now` parameter, if it has one. */
export function createBrowserClock() {
  const startTime = getUrlParameter('now');
  const offsetMs = startTime ? new Date(startTime) - Date.now() : 0;
  return { getCurrentTime: () => new Date(Date.now() + offsetMs) };
}
