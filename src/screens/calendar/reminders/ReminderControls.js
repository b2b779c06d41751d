import { AppText } from '../../../components/AppText.js';
import { Chip, ChipGroup } from '../../../components/Chip.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { MAX_REMINDER_OFFSET_DAYS } from '../../../constants/reminders.js';
import { describeNextReminder } from '../../../utils/calendar/planReminders.js';
import { useServices } from '../../../utils/hooks/useRuntime.js';
import { useSetting } from '../../../utils/hooks/useSetting.js';
import { NotificationsOffNotice } from './NotificationsOffNotice.js';
import { useNotificationPermission } from './useNotificationPermission.js';

const OFFSET_LABELS = Array.from(
  { length: MAX_REMINDER_OFFSET_DAYS + 1 },
  (_, dayCount) => ['On the day', '1 day before'][dayCount] ?? `${dayCount} days before`,
);

/**
 * The reminder switch and its offset. occurrences are the event's next ones. onChange receives
 * { isReminderOn } or { reminderOffsetDays }. A disabledReason turns the switch off and is shown under it.
 */
export function ReminderControls({ event, occurrences, disabledReason, onChange }) {
  const { clock } = useServices();
  const notifyHour = useSetting('notifyHour');
  const { isGranted, isDenied, requestPermission } = useNotificationPermission();
  const isOn = event.isReminderOn && isGranted && !disabledReason;
  const isBlocked = isDenied || (event.isReminderOn && !isGranted);

  async function toggleReminder(isReminderOn) {
    if (!isReminderOn || (await requestPermission())) {
      onChange({ isReminderOn });
    }
  }

  return (
    <>
      <SwitchRow
        label="Remind me"
        description={disabledReason}
        value={isOn}
        isDisabled={Boolean(disabledReason)}
        onChange={toggleReminder}
      />
      {isBlocked && !disabledReason && <NotificationsOffNotice />}
      {isOn && (
        <>
          <ChipGroup>
            {OFFSET_LABELS.map((label, dayCount) => (
              <Chip
                key={label}
                label={dayCount > 1 ? `${dayCount} days` : label}
                accessibilityLabel={label}
                isSelected={dayCount === event.reminderOffsetDays}
                onPress={() => onChange({ reminderOffsetDays: dayCount })}
              />
            ))}
          </ChipGroup>
          <AppText preset="caption" color="textSecondary">
            {describeNextReminder(occurrences, notifyHour, clock.getCurrentTime())}
          </AppText>
        </>
      )}
    </>
  );
}
