import { CorruptFileCard } from './CorruptFileCard.js';
import { EraseCard } from './EraseCard.js';
import { ExportCard } from './ExportCard.js';
import { ImportCard } from './ImportCard.js';
import { RecordCounts } from './RecordCounts.js';
import { AppText } from '../../components/AppText.js';
import { Emblem } from '../../components/artwork/Emblem.js';
import { Glow } from '../../components/artwork/Glow.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { useIsUsingMemoryDatabase } from '../../utils/hooks/useIsUsingMemoryDatabase.js';

export function PersonalDataScreen() {
  const isUsingMemoryDatabase = useIsUsingMemoryDatabase();
  return (
    <Screen title="Your data" backdrop={<Glow />}>
      <ScreenScrollView>
        <Medallion size={124}>
          <Emblem name={EMBLEMS.privacy} size={52} />
        </Medallion>
        <AppText role="heading" preset="heading" align="center">
          Only on this phone
        </AppText>
        <AppText color="textSecondary" align="center">
          Nothing is uploaded, and your data is left out of iCloud and Android backups. An export is
          the way to move it to a new phone.
        </AppText>
        {isUsingMemoryDatabase ? <CorruptFileCard /> : <RecordCounts />}
        <ExportCard />
        <ImportCard />
        <EraseCard />
      </ScreenScrollView>
    </Screen>
  );
}
