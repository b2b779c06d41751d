import { IconButton } from '../../../components/IconButton.js';
import { NOTIFICATIONS_OFF_MESSAGE } from '../../../constants/reminders.js';
import { useToast } from '../../../utils/hooks/useToast.js';
import { useUpdateEventPreference } from '../useUpdateEventPreference.js';
import { useNotificationPermission } from './useNotificationPermission.js';

/** The reminder switch of a card. It is on if any version of a shared feast has a reminder. */
export function ReminderBell({ occurrence: { event, relatedEvents } }) {
  const { isGranted, requestPermission, openSettings } = useNotificationPermission();
  const updatePreference = useUpdateEventPreference();
  const showToast = useToast();
  const remindedEvents = [event, ...relatedEvents].filter(({ isReminderOn }) => isReminderOn);
  const isOn = isGranted && remindedEvents.length > 0;

  async function turnReminderOn() {
    if (!(await requestPermission())) {
      showToast(NOTIFICATIONS_OFF_MESSAGE, {
        isError: true,
        actionLabel: 'Settings',
        onAction: openSettings,
      });
    } else if (await updatePreference(event, { isReminderOn: true })) {
      showToast('Reminder on', { icon: 'notifications' });
    }
  }

  function turnRemindersOff() {
    remindedEvents.forEach((remindedEvent) =>
      updatePreference(remindedEvent, { isReminderOn: false }),
    );
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={`Remind me of ${event.title}`}
      icon={isOn ? 'notifications' : 'notifications-outline'}
      color={isOn ? 'accent' : 'textSecondary'}
      size={21}
      onPress={isOn ? turnRemindersOff : turnReminderOn}
    />
  );
}
