import { useOpenTarget } from '../utils/hooks/useOpenTarget.js';
import { EmblemBadge } from './artwork/EmblemBadge.js';
import { ListCard } from './ListCard.js';

/** Opens an entry. entry has id, title, englishName, summary, emblem and tradition. */
export function EntryCard({ entry, color = entry.tradition, ...listCardProps }) {
  const openTarget = useOpenTarget();
  return (
    <ListCard
      leading={<EmblemBadge name={entry.emblem} color={color} />}
      title={[entry.title, entry.englishName].filter(Boolean).join(' · ')}
      subtitle={entry.summary}
      onPress={() => openTarget({ targetType: 'entry', targetId: entry.id })}
      {...listCardProps}
    />
  );
}
