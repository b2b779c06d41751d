import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { EntryCard } from '../../../components/EntryCard.js';
import { FactTable } from '../../../components/FactTable.js';
import { Prose } from '../../../components/Prose.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { SPACING } from '../../../constants/theme.js';
import {
  getEntryOverline,
  listEntryFacts,
  listOtherNames,
} from '../../../utils/lore/describeEntry.js';
import { EntryMedallion } from '../EntryMedallion.js';
import { KinTable } from './KinTable.js';

/** A god, creature, hero, realm, artefact or concept. A long text is interrupted by the facts. */
export function LoreArticle({ entry }) {
  const leadLength = entry.isMajor ? 1 : entry.paragraphs.length;
  const laterParagraphs = entry.paragraphs.slice(leadLength);
  return (
    <>
      <DetailHeading
        artwork={<EntryMedallion entry={entry} />}
        overline={getEntryOverline(entry)}
        title={entry.title}
        subtitle={listOtherNames(entry).join('\u00a0· ')}
      >
        <View style={styles.labels}>
          <ProvenanceLabel provenance={entry.provenance} />
          {entry.pronunciation && (
            <AppText preset="caption" color="textSecondary">
              {`Say “${entry.pronunciation}”`}
            </AppText>
          )}
        </View>
      </DetailHeading>
      <Prose paragraphs={entry.paragraphs.slice(0, leadLength)} />
      <FactTable facts={listEntryFacts(entry)} />
      {entry.ragnarokOpponents.map((opponent) => (
        <EntryCard
          key={opponent.id}
          entry={opponent}
          overline="Foe at Ragnarök"
          overlineColor="danger"
          color="danger"
          borderColor="danger"
        />
      ))}
      {laterParagraphs.length > 0 && <Prose paragraphs={laterParagraphs} />}
      {entry.kin.length > 0 && <KinTable kin={entry.kin} />}
    </>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    marginTop: SPACING.tiny,
  },
});
