import { IconButton } from '../../../components/IconButton.js';
import { NOTIFICATIONS_OFF_MESSAGE } from '../../../constants/reminders.js';
import { useToast } from '../../../utils/hooks/useToast.js';
import { useUpdateEventPreference } from '../useUpdateEventPreference.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { getTriggerTime } from '../../../utils/calendar/planReminders.js';
import { useServices } from '../../../utils/hooks/useRuntime.js';
import { useSetting } from '../../../utils/hooks/useSetting.js';

export function ReminderBell({ occurrence }) {
  const { event } = occurrence;
  const { clock } = useServices();
  const notifyHour = useSetting('notifyHour');
  const { isGranted, requestPermission, openSettings } = useNotificationPermission();
  const updatePreference = useUpdateEventPreference();
  const showToast = useToast();
  const isOn = isGranted && event.isReminderOn;

  async function turnReminderOn() {
    if (!(await requestPermission())) {
      showToast(NOTIFICATIONS_OFF_MESSAGE, {
        isError: true,
        actionLabel: 'Settings',
        onAction: openSettings,
      });
    } else if (await updatePreference(event, { isReminderOn: true })) {
      const hasPassed = getTriggerTime(occurrence, notifyHour) <= clock.getCurrentTime();
      showToast(hasPassed ? 'Reminder on, but its time for this date has passed' : 'Reminder on', {
        icon: 'notifications',
      });
    }
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={`Remind me of ${event.title}`}
      icon={isOn ? 'notifications' : 'notifications-outline'}
      color={isOn ? 'accent' : 'textSecondary'}
      size={21}
      onPress={isOn ? () => updatePreference(event, { isReminderOn: false }) : turnReminderOn}
    />
  );
}
