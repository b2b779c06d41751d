import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshPermission } from './reminders/useNotificationPermission.js';
import { ROUTES } from '../../constants/routes.js';
import { createReminderScheduler } from '../../utils/calendar/createReminderScheduler.js';
import { loadReminderInputs, loadReminderPlan } from '../../utils/database/reminderRepository.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';

/** Reschedules now, on each foreground, and after any change to the data, settings or permission. Returns stop(). */
function startScheduling(runtime) {
  const { notifications } = runtime.services;
  const rescheduleReminders = createReminderScheduler({
    notifications,
    loadInputs: async () => ({
      ...(await loadReminderInputs(runtime)),
      permission: runtime.permissionStore.getState().permission,
    }),
    buildPlan: (inputs) => loadReminderPlan(runtime, inputs),
  });

  // Time has passed and the time zone may differ, so the plan can change although its inputs have not.
  async function refreshReminders() {
    await refreshPermission(runtime);
    await rescheduleReminders({ isForced: true });
  }

  refreshReminders();
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && refreshReminders(),
  );
  const unsubscribeFunctions = [
    runtime.userDatabase,
    runtime.settingsStore,
    runtime.permissionStore,
  ].map((source) => source.subscribe(() => rescheduleReminders()));
  return () => {
    subscription.remove();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Keeps the system's pending notifications current, and opens the event of one that is tapped. */
export function ReminderCoordinator() {
  const runtime = useRuntime();
  const navigation = useNavigation();

  useEffect(() => startScheduling(runtime), [runtime]);

  useEffect(
    () =>
      runtime.services.notifications.subscribeToTaps(({ eventId, date }) => {
        if (eventId) {
          navigation.dispatch(StackActions.push(ROUTES.event, { eventId, date }));
        }
      }),
    [navigation, runtime],
  );

  return null;
}
