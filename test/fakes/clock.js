/** localTime is an ISO 8601 string; without an offset it is in the process's time zone. */
export function createFakeClock(localTime = '2027-01-11T09:41') {
  let currentTime = new Date(localTime);
  return {
    getCurrentTime: () => currentTime,
    setCurrentTime(time) {
      currentTime = new Date(time);
    },
  };
}
