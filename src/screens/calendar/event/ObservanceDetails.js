import { AppText } from '../../../components/AppText.js';
import { EntryCard } from '../../../components/EntryCard.js';
import { FactTable } from '../../../components/FactTable.js';
import { OccurrenceCard } from '../../../components/OccurrenceCard.js';
import { Prose } from '../../../components/Prose.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { PROVENANCE_LABELS } from '../../../constants/lore.js';
import { describeDateRule } from '../../../utils/calendar/dateRules.js';
import { formatDateRange, getTraditionLabel } from '../../../utils/calendar/describeOccurrence.js';
import { useReadingStyle } from '../../../utils/hooks/useReadingStyle.js';
import { useSetting } from '../../../utils/hooks/useSetting.js';
import { StackedCard } from '../StackedCard.js';
import { useUpdateEventPreference } from '../useUpdateEventPreference.js';

export function ObservanceDetails({ occurrence: { event, startDate }, laterOccurrences }) {
  const hemisphere = useSetting('hemisphere');
  const readingStyle = useReadingStyle();
  const updatePreference = useUpdateEventPreference();
  const facts = [
    { label: 'Falls on', value: describeDateRule(event, hemisphere) },
    { label: 'Lasts', value: event.durationDays > 1 && `${event.durationDays} days` },
    {
      label: 'Later dates',
      value:
        !event.rule.startsWith('fixed') &&
        laterOccurrences.map((occurrence) => formatDateRange(occurrence)).join('\n'),
    },
    { label: 'Also called', value: event.altNames.join(', ') },
    { label: 'Source', value: event.source },
  ];
  return (
    <>
      <SectionHeading>How it was marked</SectionHeading>
      <Prose paragraphs={event.paragraphs} />
      <SectionHeading trailing={<ProvenanceLabel provenance="modern" />}>
        Marking it today
      </SectionHeading>
      <StackedCard borderColor={event.tradition}>
        <AppText preset="reading" style={readingStyle}>
          {event.suggestion}
        </AppText>
      </StackedCard>
      <SectionHeading>Date and source</SectionHeading>
      <FactTable facts={facts} />
      {event.otherVersions.length > 0 && <SectionHeading>In other traditions</SectionHeading>}
      {event.otherVersions.map((version) => (
        <OccurrenceCard
          key={version.id}
          occurrence={{ event: version, startDate, relatedEvents: [] }}
          details={[getTraditionLabel(version), PROVENANCE_LABELS[version.provenance]]}
        />
      ))}
      {event.linkedEntries.length > 0 && <SectionHeading>In the Library</SectionHeading>}
      {event.linkedEntries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
      <StackedCard>
        <SwitchRow
          label="Mute this observance"
          description="Hides it from the calendar and Today, and stops its reminder."
          value={event.isMuted}
          onChange={(isMuted) => updatePreference(event, { isMuted })}
        />
      </StackedCard>
    </>
  );
}
