import { useNavigation } from '@react-navigation/native';

import { CastStones } from './CastStones.js';
import { ReadingProvenance } from './ReadingProvenance.js';
import { SpinReadings } from './SpinReadings.js';
import { WriteNoteButton } from './WriteNoteButton.js';
import { ElderRuneGlyph } from '../../components/artwork/ElderRuneGlyph.js';
import { Glow } from '../../components/artwork/Glow.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { DetailHeading } from '../../components/DetailHeading.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { formatSpinTime } from '../../utils/compass/describeSpin.js';
import { addSpin, deleteSpin, loadSavedSpin } from '../../utils/database/compassRepository.js';
import { useActionRunner } from '../../utils/hooks/useActionRunner.js';
import { useRuntimeQuery } from '../../utils/hooks/useQuery.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { useToast } from '../../utils/hooks/useToast.js';

function DeleteSpinButton({ spin }) {
  const navigation = useNavigation();
  const { userDatabase } = useRuntime();
  const runAction = useActionRunner();
  const showToast = useToast();

  async function deleteWithUndo() {
    await deleteSpin(userDatabase, spin.id);
    navigation.goBack();
    showToast('Reading deleted', {
      actionLabel: 'Undo',
      onAction: () =>
        runAction(() => addSpin(userDatabase, spin), 'The reading could not be restored.'),
    });
  }

  return (
    <IconButton
      label="Delete reading"
      icon="trash-outline"
      onPress={() => runAction(deleteWithUndo, 'The reading could not be deleted.')}
    />
  );
}

export function SavedSpinScreen({ spinId }) {
  const query = useRuntimeQuery(loadSavedSpin, spinId);
  if (!query.data) {
    return (
      <Screen>
        <QueryFallback query={query} subject="This reading" />
      </Screen>
    );
  }

  const { spin, runes } = query.data;
  const isCast = spin.runes.length > 1;
  const medallion = (
    <Medallion size={168}>
      <ElderRuneGlyph {...spin.runes[0]} size={76} />
    </Medallion>
  );
  return (
    <Screen backdrop={<Glow />} actions={<DeleteSpinButton spin={spin} />}>
      <ScreenScrollView>
        <DetailHeading
          artwork={!isCast && medallion}
          overline={formatSpinTime(spin)}
          title={isCast ? 'Three-rune cast' : 'Compass reading'}
        />
        {isCast && <CastStones drawnRunes={spin.runes} />}
        <SpinReadings spin={spin} runes={runes} />
        <WriteNoteButton spin={spin} runes={runes} />
        <ReadingProvenance />
      </ScreenScrollView>
    </Screen>
  );
}
