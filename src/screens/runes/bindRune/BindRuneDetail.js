import { BindRuneArtwork } from './BindRuneArtwork.js';
import { BindRuneShareButton } from './BindRuneShareButton.js';
import { DeleteBindRuneButton } from './DeleteBindRuneButton.js';
import { RuneBadge } from './RuneBadge.js';
import { Glow } from '../../../components/artwork/Glow.js';
import { Button } from '../../../components/Button.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { FavouriteButton } from '../../../components/FavouriteButton.js';
import { ListCard } from '../../../components/ListCard.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { listRunes } from '../../../utils/database/runeRepository.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { getElderRune } from '../../../utils/runes/getElderRune.js';

export function BindRuneDetail({ bindRune, onEdit }) {
  const { id, name, layers } = bindRune;
  const openTarget = useOpenTarget();
  const { data: runes } = useContentQuery(listRunes, 'elder');
  const actions = (
    <>
      <DeleteBindRuneButton bindRune={bindRune} />
      <BindRuneShareButton getBindRune={() => bindRune} />
      <FavouriteButton target={{ targetType: 'bindRune', targetId: id, label: name }} />
    </>
  );
  return (
    <Screen backdrop={<Glow centerY={230} />} actions={actions}>
      <ScreenScrollView>
        <DetailHeading
          artwork={<BindRuneArtwork layers={layers} size={264} />}
          overline="Your bind rune"
          title={name}
        >
          <ProvenanceLabel provenance="modern" />
        </DetailHeading>
        <Button label="Edit" icon="create-outline" variant="secondary" onPress={onEdit} />
        {layers.map(({ runeId }) => (
          <ListCard
            key={runeId}
            leading={<RuneBadge runeId={runeId} />}
            title={getElderRune(runeId).name}
            subtitle={runes?.find((rune) => rune.id === runeId).keywords}
            onPress={() => openTarget({ targetType: 'rune', targetId: runeId })}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
