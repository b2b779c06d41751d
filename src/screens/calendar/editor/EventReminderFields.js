import { useWatch } from 'react-hook-form';

import { USER_TRADITION } from '../../../constants/calendar.js';
import { eventSchema } from '../../../utils/calendar/eventSchema.js';
import { listNextOccurrences } from '../../../utils/calendar/nextOccurrences.js';
import { useLocalDate } from '../../../utils/hooks/useLocalDate.js';
import { ReminderControls } from '../reminders/ReminderControls.js';

const FIELD_NAMES = ['startDate', 'time', 'repeatsYearly', 'isReminderOn', 'reminderOffsetDays'];

export function EventReminderFields({ control, setValue }) {
  const today = useLocalDate();
  const values = useWatch({ control, name: FIELD_NAMES });
  const event = {
    tradition: USER_TRADITION,
    ...Object.fromEntries(FIELD_NAMES.map((name, index) => [name, values[index]])),
  };
  const hasValidDate = eventSchema.fields.startDate.isValidSync(event.startDate);
  return (
    <ReminderControls
      event={event}
      occurrences={hasValidDate ? listNextOccurrences(event, today) : []}
      onChange={(changes) =>
        Object.entries(changes).forEach(([name, value]) =>
          setValue(name, value, { shouldDirty: true }),
        )
      }
    />
  );
}
