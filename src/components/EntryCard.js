import { EmblemBadge } from './artwork/EmblemBadge.js';
import { ListCard } from './ListCard.js';
import { useOpenTarget } from '../utils/hooks/useOpenTarget.js';
import { joinDetails } from '../utils/text/joinDetails.js';

/** Opens an entry. entry has id, title, englishName, summary, emblem and tradition. */
export function EntryCard({ entry, color = entry.tradition, ...listCardProps }) {
  const openTarget = useOpenTarget();
  return (
    <ListCard
      leading={<EmblemBadge name={entry.emblem} color={color} />}
      title={joinDetails([entry.title, entry.englishName])}
      subtitle={entry.summary}
      onPress={() => openTarget({ targetType: 'entry', targetId: entry.id })}
      {...listCardProps}
    />
  );
}
