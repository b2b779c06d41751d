import { NotificationsOffNotice } from './NotificationsOffNotice.js';
import { ReminderOffsetStepper } from './ReminderOffsetStepper.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { describeNextReminder } from '../../../utils/calendar/describeNextReminder.js';
import { useServices } from '../../../utils/hooks/useRuntime.js';
import { useSetting } from '../../../utils/hooks/useSetting.js';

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
        <ReminderOffsetStepper
          offsetDays={event.reminderOffsetDays}
          caption={describeNextReminder(occurrences, notifyHour, clock.getCurrentTime())}
          onChange={(reminderOffsetDays) => onChange({ reminderOffsetDays })}
        />
      )}
    </>
  );
}
