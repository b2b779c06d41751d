import { useState } from 'react';
import { create } from 'zustand';

import { useServices } from '../../../utils/hooks/useRuntime.js';
import { useActionRunner } from '../../../utils/hooks/useToast.js';

/** permission is null until it has been read. ReminderCoordinator keeps it current. */
export const usePermissionStore = create(() => ({ permission: null }));

export async function refreshPermission(notifications) {
  try {
    usePermissionStore.setState({ permission: await notifications.getPermission() });
  } catch (error) {
    console.warn('notifications.getPermission failed', error);
  }
}

/** requestPermission() asks the user if the system allows it, and resolves to whether reminders can be sent. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const runAction = useActionRunner();
  const permission = usePermissionStore((state) => state.permission);
  // Android can ask again after a first refusal, and until then reports the permission as undetermined.
  const [wasAsked, setWasAsked] = useState(false);
  const isGranted = permission === 'granted';

  async function requestPermission() {
    const isAnswered = await runAction(
      async () =>
        usePermissionStore.setState({ permission: await notifications.requestPermission() }),
      'Permission for notifications could not be requested.',
    );
    setWasAsked(isAnswered);
    return isAnswered && usePermissionStore.getState().permission === 'granted';
  }

  return {
    isGranted,
    isDenied: permission === 'denied' || (wasAsked && !isGranted),
    requestPermission,
    openSettings: () =>
      runAction(notifications.openSettings, 'The system settings could not be opened.'),
  };
}
