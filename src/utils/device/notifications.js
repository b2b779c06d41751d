import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
// Android can deliver an inexact alarm an hour or more after its triggerTime.
const MAX_DELIVERY_DELAY_MS = 2 * 60 * 60 * 1000;
const FIRST_API_LEVEL_WITH_INEXACT_ALARMS = 31;

// Without a handler, a reminder that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 reports the status "denied" before it has asked, and granted: true with that status
// when the user has switched the app's notifications off.
function convertPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Calendar reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export const notifications = {
  /** Resolves to "granted", "denied" or "undetermined", without asking the user. */
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only once the app has a channel.
    await createChannel();
    return convertPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  /** Like cancelAll, but keeps a reminder that is due and still awaits delivery. */
  async cancelUpcoming() {
    for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
      const delayMs = Date.now() - content.data?.triggerTime;
      const isAwaitingDelivery = delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
      if (!isAwaitingDelivery) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
  },

  /** Removes delivered reminders from the notification tray. */
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  async schedule({ id, title, body, data, triggerTime }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { ...data, triggerTime }, sound: true },
      // Without type, the notification would be shown at once.
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerTime,
        channelId: CHANNEL_ID,
      },
    });
  },

  /** Calls listener(data) once per tapped notification, including one that launched the app. Returns unsubscribe(). */
  subscribeToTaps(listener) {
    let lastTapKey;
    function handleResponse({ notification: { date, request } }) {
      Notifications.clearLastNotificationResponse();
      // The tap that launches the app can arrive both as the last response and as an event.
      const tapKey = `${request.identifier}/${date}`;
      if (tapKey !== lastTapKey) {
        lastTapKey = tapKey;
        listener(request.content.data ?? {});
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  /** Null unless the system may delay reminders until the user allows exact alarms. */
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_INEXACT_ALARMS
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
};
