import { StyleSheet, View } from 'react-native';

import { FigureButton } from './FigureButton.js';
import { FigureCard } from './FigureCard.js';
import { Emblem } from '../../../components/artwork/Emblem.js';
import { RagnarokScene } from '../../../components/artwork/RagnarokScene.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { EntryCard } from '../../../components/EntryCard.js';
import { Prose } from '../../../components/Prose.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { RAGNAROK_EMBLEMS } from '../../../constants/loreArtwork.js';
import { getPage } from '../../../utils/database/assetRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';

function DuelCard({ duel }) {
  return (
    <FigureCard text={duel.outcome} citations={duel.citations}>
      <FigureButton entry={duel.god} color="norse" size={72} />
      <View style={styles.swords}>
        <Emblem name={RAGNAROK_EMBLEMS.duel} size={28} />
      </View>
      <FigureButton entry={duel.foe} color="danger" size={72} />
    </FigureCard>
  );
}

function SurvivorCard({ group }) {
  return (
    <FigureCard text={group.text} citations={group.citations}>
      {group.entries.map((entry) => (
        <FigureButton key={entry.id} entry={entry} color="success" size={56} />
      ))}
    </FigureCard>
  );
}

function RagnarokStory({ page }) {
  return (
    <ScreenScrollView>
      <RagnarokScene />
      <DetailHeading title={page.subtitle}>
        <ProvenanceLabel provenance={page.provenance} />
      </DetailHeading>
      <Prose paragraphs={page.prelude} />
      <SectionHeading>Who meets whom</SectionHeading>
      {page.duels.map((duel) => (
        <DuelCard key={duel.god.id} duel={duel} />
      ))}
      <SectionHeading>Fire, flood and a green earth</SectionHeading>
      <Prose paragraphs={page.aftermath} />
      <SectionHeading>Who lives on</SectionHeading>
      {page.survivorGroups.map((group) => (
        <SurvivorCard key={group.text} group={group} />
      ))}
      <SectionHeading>Read on</SectionHeading>
      <EntryCard entry={page.entry} />
    </ScreenScrollView>
  );
}

export function RagnarokScreen() {
  const query = useContentQuery(getPage, 'ragnarok');
  return (
    <Screen title="Ragnarök">
      {query.data ? (
        <RagnarokStory page={query.data} />
      ) : (
        <QueryFallback query={query} subject="This page" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ swords: { marginTop: 22 } });
