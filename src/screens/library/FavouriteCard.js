import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { ListCard } from '../../components/ListCard.js';
import { TargetBadge } from '../../components/TargetBadge.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { useRemoveFavourite } from '../../utils/hooks/useFavourite.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';

const UNAVAILABLE_PREVIEW = {
  emblem: EMBLEMS.unavailable,
  color: 'textSecondary',
  excerpt: 'No longer available',
};

export function FavouriteCard({ favourite }) {
  const openTarget = useOpenTarget();
  const removeWithUndo = useRemoveFavourite();
  const {
    label = favourite.label,
    excerpt,
    ...badgeProps
  } = favourite.preview ?? UNAVAILABLE_PREVIEW;
  return (
    <ListCard
      leading={<TargetBadge {...badgeProps} />}
      title={label}
      label={[label, excerpt].filter(Boolean).join(', ')}
      onPress={() => openTarget(favourite)}
      action={
        <IconButton
          label={`Remove ${label}`}
          icon="star"
          color="accent"
          onPress={() => removeWithUndo(favourite)}
        />
      }
    >
      {excerpt ? (
        <AppText preset="caption" color="textSecondary" numberOfLines={2}>
          {excerpt}
        </AppText>
      ) : null}
    </ListCard>
  );
}
