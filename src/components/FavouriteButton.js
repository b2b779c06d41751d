import { IconButton } from './IconButton.js';
import { useFavourite } from '../utils/hooks/useFavourite.js';

/** target is { targetType, targetId, label }. */
export function FavouriteButton({ target }) {
  const { isFavourite, toggleFavourite } = useFavourite(target);
  return (
    <IconButton
      label={isFavourite ? 'Remove from Favourites' : 'Add to Favourites'}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'accent' : 'textPrimary'}
      onPress={toggleFavourite}
    />
  );
}
