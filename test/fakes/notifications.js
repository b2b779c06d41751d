/**
 * permission is the system's current state, and answer is what the user chooses when asked. launchData
 * is the data of a notification whose tap launched the app. Tests may change permission later.
 */
export function createFakeNotifications({
  permission = 'undetermined',
  answer = 'granted',
  launchData,
} = {}) {
  const tapListeners = new Set();
  const fake = {
    permission,
    scheduled: [],
    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async () => {
      if (fake.permission === 'undetermined') {
        fake.permission = answer;
      }
      return fake.permission;
    }),
    cancelAll: jest.fn(async () => {
      fake.scheduled = [];
    }),
    cancelUpcoming: jest.fn(async () => {
      fake.scheduled = [];
    }),
    dismissAll: jest.fn(async () => {}),
    schedule: jest.fn(async (reminder) => {
      fake.scheduled.push(reminder);
    }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchData) {
        listener(launchData);
      }
      return () => tapListeners.delete(listener);
    },
    openSettings: jest.fn(async () => {}),
    openExactAlarmSettings: null,
    tapNotification: (reminder) => tapListeners.forEach((listener) => listener(reminder.data)),
  };
  return fake;
}
