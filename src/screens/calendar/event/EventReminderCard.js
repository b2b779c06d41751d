import { getTraditionLabel } from '../../../utils/calendar/describeOccurrence.js';
import { isEventShown } from '../../../utils/calendar/occurrences.js';
import { useSetting } from '../../../utils/hooks/useSetting.js';
import { ReminderControls } from '../reminders/ReminderControls.js';
import { StackedCard } from '../StackedCard.js';
import { useUpdateEventPreference } from '../useUpdateEventPreference.js';

function getDisabledReason(event, enabledTraditions) {
  if (isEventShown(event, enabledTraditions)) {
    return undefined;
  }
  return event.isMuted
    ? 'This observance is muted.'
    : `${getTraditionLabel(event)} observances are switched off in Calendar settings.`;
}

export function EventReminderCard({ event, occurrences }) {
  const enabledTraditions = useSetting('enabledTraditions');
  const updatePreference = useUpdateEventPreference();
  return (
    <StackedCard>
      <ReminderControls
        event={event}
        occurrences={occurrences}
        disabledReason={getDisabledReason(event, enabledTraditions)}
        onChange={(changes) => updatePreference(event, changes)}
      />
    </StackedCard>
  );
}
