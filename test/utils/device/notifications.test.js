import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../../../src/utils/device/notifications.js';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[notificationHandler]] = Notifications.setNotificationHandler.mock.calls;

function buildResponse(eventId) {
  return {
    notification: { date: 1, request: { identifier: eventId, content: { data: { eventId } } } },
  };
}

beforeEach(() => jest.clearAllMocks());

test('shows a reminder that arrives in the foreground', async () => {
  expect(await notificationHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  ['allowed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  [
    'iOS before asking',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'denied with canAskAgain false',
    'denied',
    { status: 'denied', granted: false, canAskAgain: false },
  ],
  [
    'Android 13 before asking',
    'undetermined',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  ['Android 13 switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reads %s as %s', async (_description, expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('creates a channel before asking, on Android only', async () => {
  await notifications.requestPermission();

  const [requestOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  const earlierCalls = Notifications.setNotificationChannelAsync.mock.invocationCallOrder.filter(
    (order) => order < requestOrder,
  );
  expect(earlierCalls).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('schedules with a typed date trigger', async () => {
  const content = { title: 'Yule', body: 'Today', data: { eventId: 'yule' } };

  await notifications.schedule({
    id: 'yule/2027-12-22',
    triggerTime: 1_829_462_400_000,
    ...content,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'yule/2027-12-22',
    content: { ...content, data: { eventId: 'yule', triggerTime: 1_829_462_400_000 }, sound: true },
    trigger: { type: 'date', date: 1_829_462_400_000, channelId: 'reminders' },
  });
});

test('reports the launching tap once, even if it also arrives as an event, and then later taps', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('yule'));
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(buildResponse('yule'));
  emitResponse(buildResponse('imbolc'));

  expect(listener.mock.calls).toEqual([[{ eventId: 'yule' }], [{ eventId: 'imbolc' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('keeps a due reminder that Android has not yet delivered', async () => {
  const buildRequest = (identifier, minutesFromNow) => ({
    identifier,
    content: { data: { triggerTime: Date.now() + minutesFromNow * 60_000 } },
  });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    buildRequest('expired', -600),
    buildRequest('due', -5),
    buildRequest('upcoming', 5),
  ]);

  await notifications.cancelUpcoming();

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ['expired'],
    ['upcoming'],
  ]);
});
