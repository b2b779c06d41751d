import { IconButton } from '../../../components/IconButton.js';
import { OccurrenceCard } from '../../../components/OccurrenceCard.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { getTraditionLabel } from '../../../utils/calendar/describeOccurrence.js';
import { listObservances } from '../../../utils/database/observanceRepository.js';
import { useRuntimeQuery } from '../../../utils/hooks/useQuery.js';
import { useUpdateEventPreference } from '../useUpdateEventPreference.js';

export function MutedObservances() {
  const { data: observances = [] } = useRuntimeQuery(listObservances);
  const updatePreference = useUpdateEventPreference();
  const mutedObservances = observances.filter(({ isMuted }) => isMuted);
  if (mutedObservances.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading>Muted observances</SectionHeading>
      {mutedObservances.map((event) => (
        <OccurrenceCard
          key={event.id}
          occurrence={{ event, relatedEvents: [] }}
          details={[getTraditionLabel(event), 'Muted']}
          action={
            <IconButton
              label={`Unmute ${event.title}`}
              icon="eye-outline"
              color="accent"
              onPress={() => updatePreference(event, { isMuted: false })}
            />
          }
        />
      ))}
    </>
  );
}
