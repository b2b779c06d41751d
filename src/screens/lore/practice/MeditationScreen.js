import { MeditationPlayer } from './MeditationPlayer.js';
import { Glow } from '../../../components/artwork/Glow.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen } from '../../../components/Screen.js';
import { getEntry } from '../../../utils/database/entryRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';

export function MeditationScreen({ route }) {
  const query = useContentQuery(getEntry, route.params.entryId);
  const entry = query.data;
  return (
    <Screen title={entry?.title} backdrop={<Glow centerY={280} />}>
      {entry ? (
        <MeditationPlayer entry={entry} />
      ) : (
        <QueryFallback query={query} subject="This meditation" />
      )}
    </Screen>
  );
}
