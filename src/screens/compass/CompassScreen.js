import { RuneCompass } from './RuneCompass.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { listRuneReadings } from '../../utils/database/compassRepository.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';

export function CompassScreen({ navigation }) {
  const runesQuery = useContentQuery(listRuneReadings);
  const historyButton = (
    <IconButton
      label="Past readings"
      icon="time-outline"
      onPress={() => navigation.navigate(ROUTES.compassHistory)}
    />
  );
  return (
    <Screen title="Rune Compass" actions={historyButton}>
      {runesQuery.data ? (
        <RuneCompass runes={runesQuery.data} />
      ) : (
        <QueryFallback query={runesQuery} subject="The compass" />
      )}
    </Screen>
  );
}
