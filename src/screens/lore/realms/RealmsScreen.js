import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RealmNode } from './RealmNode.js';
import { Yggdrasil } from '../../../components/artwork/Yggdrasil.js';
import { EntryCard } from '../../../components/EntryCard.js';
import { IconButton } from '../../../components/IconButton.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { YGGDRASIL_SIZE } from '../../../constants/loreArtwork.js';
import { ROUTES } from '../../../constants/routes.js';
import { SPACING } from '../../../constants/theme.js';
import { getPage } from '../../../utils/database/assetRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';

function RealmMap({ page }) {
  return (
    <ScreenScrollView contentStyle={styles.content}>
      <View style={styles.map}>
        <Yggdrasil paths={page.paths} />
        <ProvenanceLabel provenance={page.provenance} style={styles.provenance} />
        {page.realms.map((realm) => (
          <RealmNode key={realm.id} realm={realm} />
        ))}
      </View>
      <EntryCard
        entry={page.tree}
        leading={null}
        title={page.treeTitle}
        subtitle={page.caption}
        style={styles.caption}
      />
    </ScreenScrollView>
  );
}

export function RealmsScreen() {
  const navigation = useNavigation();
  const query = useContentQuery(getPage, 'realms');
  const actions = (
    <IconButton
      label="All realms and places"
      icon="list"
      onPress={() => navigation.navigate(ROUTES.entryList, { section: 'realms' })}
    />
  );
  return (
    <Screen title="Nine Realms" actions={actions}>
      {query.data ? (
        <RealmMap page={query.data} />
      ) : (
        <QueryFallback query={query} subject="The map" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.tiny, paddingHorizontal: 0, paddingTop: 0 },
  map: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 600,
    aspectRatio: YGGDRASIL_SIZE.width / YGGDRASIL_SIZE.height,
  },
  provenance: { position: 'absolute', top: 0, left: SPACING.medium },
  caption: { marginHorizontal: SPACING.screen },
});
