import { AppText } from './AppText.js';
import { EmblemBadge } from './artwork/EmblemBadge.js';
import { Icon } from './Icon.js';
import { ListCard } from './ListCard.js';

/** chapter has heading, label and isRead. */
export function ChapterCard({ chapter, number, isCurrent, onPress }) {
  const badge = (
    <EmblemBadge size={40} color={chapter.isRead ? 'success' : 'accent'}>
      {chapter.isRead ? (
        <Icon name="checkmark" size={20} color="success" />
      ) : (
        <AppText isCompact preset="cardTitle" color="accent">
          {number}
        </AppText>
      )}
    </EmblemBadge>
  );
  return (
    <ListCard
      leading={badge}
      title={chapter.heading}
      subtitle={chapter.isRead ? `${chapter.label} · Read` : chapter.label}
      borderColor={isCurrent ? 'accent' : 'border'}
      onPress={onPress}
    />
  );
}
