import { getUrlParameter, hasScenario } from '../scenario.js';
import { createBrowserClock } from './clock.js';

// A longer setTimeout delay overflows and fires at once.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
const PERMISSION_STORAGE_KEY = 'runestead.dev.notificationPermission';
const BANNER_STYLE =
  'position:fixed;top:12px;left:12px;right:12px;z-index:99999;padding:14px;border:0;border-radius:14px;' +
  'background:#333;color:#fff;font:15px sans-serif;text-align:left;white-space:pre-line';

function showBanner({ title, body }, onPress) {
  const banner = document.createElement('button');
  banner.textContent = `Notification: ${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    onPress();
  };
  document.body.append(banner);
}

/**
 * Shows a due reminder as a banner while the page is open. Scenarios: notificationsDenied and
 * notificationsGranted. /?tappedEvent=yule starts as if that event's reminder had been tapped.
 */
export function createBrowserNotifications() {
  const clock = createBrowserClock();
  const tapListeners = new Set();
  const timeoutIds = [];

  async function getPermission() {
    if (hasScenario('notificationsDenied')) {
      return 'denied';
    }
    return hasScenario('notificationsGranted')
      ? 'granted'
      : (localStorage.getItem(PERMISSION_STORAGE_KEY) ?? 'undetermined');
  }

  const cancelAll = async () =>
    timeoutIds.splice(0).forEach((timeoutId) => clearTimeout(timeoutId));

  return {
    getPermission,
    requestPermission() {
      localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
      return getPermission();
    },
    dismissAll: async () => {},
    cancelAll,
    cancelUpcoming: cancelAll,
    async schedule(reminder) {
      const delayMs = reminder.triggerTime - clock.getCurrentTime();
      const notifyListeners = () => tapListeners.forEach((listener) => listener(reminder.data));
      if (delayMs <= MAX_TIMEOUT_MS) {
        timeoutIds.push(setTimeout(() => showBanner(reminder, notifyListeners), delayMs));
      }
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (getUrlParameter('tappedEvent')) {
        listener({ eventId: getUrlParameter('tappedEvent') });
      }
      return () => tapListeners.delete(listener);
    },
    openSettings: async () => window.alert('On a phone, this opens the system settings.'),
    openExactAlarmSettings: null,
  };
}
