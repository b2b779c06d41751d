import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { SpinCard } from './SpinCard.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen, useContentPadding } from '../../components/Screen.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { ROUTES } from '../../constants/routes.js';
import { listSpins } from '../../utils/database/compassRepository.js';
import { useUserQuery } from '../../utils/hooks/useQuery.js';

function SpinList() {
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const spinsQuery = useUserQuery(listSpins);

  if (!spinsQuery.data) {
    return <QueryFallback query={spinsQuery} subject="Your past readings" />;
  }
  if (spinsQuery.data.length === 0) {
    return (
      <EmptyState
        emblem={EMBLEMS.compass}
        title="No readings yet"
        message="Every spin and cast is kept here, so that you can look back on it."
      >
        <Button label="Go to the compass" onPress={() => navigation.popTo(ROUTES.compass)} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={spinsQuery.data}
      keyExtractor={(spin) => spin.id}
      renderItem={({ item }) => <SpinCard spin={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

export function SpinListScreen() {
  return (
    <Screen title="Past readings">
      <SpinList />
    </Screen>
  );
}
