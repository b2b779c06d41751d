import { useState } from 'react';
import { useStore } from 'zustand';

import { useActionRunner } from '../../../utils/hooks/useActionRunner.js';
import { useRuntime } from '../../../utils/hooks/useRuntime.js';

export async function refreshPermission({ permissionStore, services: { notifications } }) {
  try {
    permissionStore.setState({ permission: await notifications.getPermission() });
  } catch (error) {
    console.warn('notifications.getPermission failed', error);
  }
}

/** requestPermission() asks the user if the system allows it, and resolves to whether reminders can be sent. */
export function useNotificationPermission() {
  const {
    permissionStore,
    services: { notifications },
  } = useRuntime();
  const runAction = useActionRunner();
  const permission = useStore(permissionStore, (state) => state.permission);
  // Android can ask again after a first refusal, and until then reports the permission as undetermined.
  const [hasRequested, setHasRequested] = useState(false);
  const isGranted = permission === 'granted';

  async function requestPermission() {
    const isAnswered = await runAction(
      async () => permissionStore.setState({ permission: await notifications.requestPermission() }),
      'Permission for notifications could not be requested.',
    );
    setHasRequested(isAnswered);
    return isAnswered && permissionStore.getState().permission === 'granted';
  }

  return {
    isGranted,
    isDenied: permission === 'denied' || (hasRequested && !isGranted),
    requestPermission,
    openSettings: () =>
      runAction(notifications.openSettings, 'The system settings could not be opened.'),
  };
}
