import { FavouriteCard } from './FavouriteCard.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { GroupedList } from '../../components/GroupedList.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { FAVOURITE_GROUP_LABELS } from '../../constants/library.js';
import { listFavouritePreviews } from '../../utils/database/favouriteQueries.js';
import { useRuntimeQuery } from '../../utils/hooks/useQuery.js';

function FavouriteList({ favourites, onBrowse }) {
  if (favourites.length === 0) {
    return (
      <EmptyState
        emblem={EMBLEMS.favourites}
        title="Nothing starred yet"
        message="Star a stanza, a god or a rune, and it will wait for you here."
      >
        <Button label="Browse the Library" onPress={onBrowse} />
      </EmptyState>
    );
  }
  const groups = Object.entries(FAVOURITE_GROUP_LABELS).map(([targetType, title]) => ({
    title,
    items: favourites.filter((favourite) => favourite.targetType === targetType),
  }));
  return (
    <GroupedList
      groups={groups}
      getItemKey={(item) => item.targetId}
      renderItem={(favourite) => <FavouriteCard favourite={favourite} />}
    />
  );
}

export function FavouritesScreen({ navigation }) {
  const query = useRuntimeQuery(listFavouritePreviews);
  return (
    <Screen title="Favourites">
      {query.data ? (
        <FavouriteList favourites={query.data} onBrowse={() => navigation.goBack()} />
      ) : (
        <QueryFallback query={query} subject="Your favourites" />
      )}
    </Screen>
  );
}
