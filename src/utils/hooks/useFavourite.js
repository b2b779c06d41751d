import { useActionRunner } from './useActionRunner.js';
import { useUserQuery } from './useQuery.js';
import { useRuntime } from './useRuntime.js';
import { useToast } from './useToast.js';
import {
  addFavourite,
  listFavouriteIds,
  removeFavourite,
} from '../database/favouriteRepository.js';

const FAILURE_MESSAGE = 'Your favourites could not be changed. Please try again.';

/** Returns removeWithUndo(favourite). */
export function useRemoveFavourite() {
  const { userDatabase } = useRuntime();
  const showToast = useToast();
  const runAction = useActionRunner();

  return (favourite) =>
    runAction(async () => {
      await removeFavourite(userDatabase, favourite);
      showToast('Removed from Favourites', {
        actionLabel: 'Undo',
        onAction: () => runAction(() => addFavourite(userDatabase, favourite), FAILURE_MESSAGE),
      });
    }, FAILURE_MESSAGE);
}

/** target is { targetType, targetId, label }. */
export function useFavourite(target) {
  const { userDatabase, services } = useRuntime();
  const showToast = useToast();
  const runAction = useActionRunner();
  const removeWithUndo = useRemoveFavourite();
  const { data: favouriteIds } = useUserQuery(listFavouriteIds, target.targetType);
  const isFavourite = favouriteIds?.includes(target.targetId) ?? false;

  function toggleFavourite() {
    const favourite = { ...target, createdAt: services.clock.getCurrentTime().toISOString() };
    if (isFavourite) {
      return removeWithUndo(favourite);
    }
    return runAction(async () => {
      await addFavourite(userDatabase, favourite);
      showToast('Added to Favourites', { icon: 'star' });
    }, FAILURE_MESSAGE);
  }

  return { isFavourite, toggleFavourite };
}
