import { AppText } from './AppText.js';
import { EmblemBadge } from './artwork/EmblemBadge.js';
import { ListCard } from './ListCard.js';
import { describeCountdown, getTraditionLabel } from '../utils/calendar/describeOccurrence.js';
import { useOpenOccurrence } from '../utils/hooks/useOpenOccurrence.js';
import { joinDetails } from '../utils/text/joinDetails.js';

/** Opens the event. details replaces the countdown from today and the tradition under the title. */
export function OccurrenceCard({ occurrence, today, details, ...listCardProps }) {
  const openOccurrence = useOpenOccurrence();
  const { event, relatedEvents, isApproximate } = occurrence;
  const subtitle = joinDetails([
    ...(details ?? [describeCountdown(occurrence, today), event.time, getTraditionLabel(event)]),
    isApproximate && 'approximate',
  ]);
  const relatedText =
    relatedEvents.length > 0 &&
    `Also kept as ${relatedEvents.map(({ title }) => title).join(', ')}`;
  return (
    <ListCard
      leading={<EmblemBadge name={event.emblem} color={event.tradition} />}
      title={event.title}
      subtitle={subtitle}
      label={[event.title, subtitle, relatedText].filter(Boolean).join(', ')}
      onPress={() => openOccurrence(occurrence)}
      {...listCardProps}
    >
      {relatedText && (
        <AppText preset="small" color="textSecondary">
          {relatedText}
        </AppText>
      )}
    </ListCard>
  );
}
