import { useWindowDimensions } from 'react-native';

import { MeditationPlayer } from './MeditationPlayer.js';
import { Glow } from '../../../components/artwork/Glow.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen } from '../../../components/Screen.js';
import { getEntry } from '../../../utils/database/entryRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';

// The medallion is centred above the text, at about this fraction of the screen's height.
const GLOW_HEIGHT_RATIO = 0.38;

export function MeditationScreen({ route }) {
  const query = useContentQuery(getEntry, route.params.entryId);
  const { height } = useWindowDimensions();
  const entry = query.data;
  return (
    <Screen title={entry?.title} backdrop={<Glow centerY={height * GLOW_HEIGHT_RATIO} />}>
      {entry ? (
        <MeditationPlayer entry={entry} />
      ) : (
        <QueryFallback query={query} subject="This meditation" />
      )}
    </Screen>
  );
}
