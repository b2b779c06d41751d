import { SurnameResult } from './SurnameResult.js';
import { Emblem } from '../../../components/artwork/Emblem.js';
import { Glow } from '../../../components/artwork/Glow.js';
import { Medallion } from '../../../components/artwork/Medallion.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { EMBLEMS } from '../../../constants/emblems.js';
import { listEntries } from '../../../utils/database/entryRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { parseSurnameId } from '../../../utils/names/buildSurname.js';

/** A saved surname. Its id holds the inputs, so nothing else is stored. */
export function SurnameScreen({ route }) {
  const surname = parseSurnameId(route.params.surnameId);
  const { data: nameEntries = [] } = useContentQuery(listEntries, 'name');

  if (!surname) {
    return (
      <Screen title="Surname">
        <EmptyState
          emblem={EMBLEMS.unavailable}
          title="This name cannot be read"
          message="You can make it again under Surname in the Runes tab."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Surname" backdrop={<Glow />}>
      <ScreenScrollView>
        <Medallion size={148}>
          <Emblem name={EMBLEMS.names} size={64} />
        </Medallion>
        <SurnameResult surname={surname} nameEntries={nameEntries} />
      </ScreenScrollView>
    </Screen>
  );
}
