import { HeadingReadout } from './HeadingReadout.js';
import { Notice } from './Notice.js';
import { useHeading } from './useHeading.js';
import { WayfinderDial } from './WayfinderDial.js';
import { Glow } from '../../components/artwork/Glow.js';
import { Button } from '../../components/Button.js';
import { Prose } from '../../components/Prose.js';
import { ProvenanceLabel } from '../../components/ProvenanceLabel.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { getEntry } from '../../utils/database/entryRepository.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';

const NOTICES_BY_STATUS = {
  unavailable: {
    icon: 'compass-outline',
    title: 'Compass sensor unavailable',
    message: 'This device cannot sense north, so the Vegvísir stays still.',
  },
  uncalibrated: {
    icon: 'infinite-outline',
    title: 'The compass needs calibrating',
    message: 'Move away from metal and magnets, then sweep your phone in a figure of eight.',
  },
  tilted: {
    icon: 'phone-portrait-outline',
    title: 'Hold your phone flatter',
    message: 'Point its top edge the way that you are facing.',
  },
};

function LiveWayfinder() {
  const { heading, status } = useHeading();
  const notice = NOTICES_BY_STATUS[status];
  const hasSensor = status !== 'unavailable';
  return (
    <>
      <WayfinderDial heading={heading} hasPointer={hasSensor} />
      {hasSensor && (
        <HeadingReadout
          heading={heading}
          caption={status === 'starting' ? 'Finding north…' : 'From magnetic north'}
        />
      )}
      {notice && <Notice {...notice} />}
    </>
  );
}

function VegvisirHistory() {
  const openTarget = useOpenTarget();
  const entryQuery = useContentQuery(getEntry, 'vegvisir');
  const entry = entryQuery.data;
  if (!entry) {
    return <QueryFallback query={entryQuery} subject="The story of the Vegvísir" />;
  }
  return (
    <>
      <SectionHeading trailing={<ProvenanceLabel provenance="modern" />}>
        The real story
      </SectionHeading>
      <Prose paragraphs={entry.paragraphs} />
      <Button
        label="Open in the Library"
        icon="book-outline"
        variant="secondary"
        onPress={() => openTarget({ targetType: 'entry', targetId: entry.id })}
      />
    </>
  );
}

export function WayfinderScreen() {
  return (
    <Screen title="Wayfinder" backdrop={<Glow centerY={290} />}>
      <ScreenScrollView>
        <LiveWayfinder />
        <VegvisirHistory />
      </ScreenScrollView>
    </Screen>
  );
}
