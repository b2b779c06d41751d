import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { Prose } from '../../../components/Prose.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { ROUTES } from '../../../constants/routes.js';
import { SPACING } from '../../../constants/theme.js';
import { useSpeech, useSpeechState } from '../../../utils/hooks/useSpeech.js';
import { getEntryOverline } from '../../../utils/lore/describeEntry.js';
import { estimateMinutes } from '../../../utils/practice/meditationTiming.js';
import { EntryMedallion } from '../EntryMedallion.js';
import { PracticeSteps } from './PracticeSteps.js';

function BeginButton({ entry }) {
  const navigation = useNavigation();
  return (
    <View style={styles.begin}>
      <Button
        label="Begin meditation"
        icon="play"
        onPress={() => navigation.navigate(ROUTES.meditation, { entryId: entry.id })}
      />
      <AppText preset="caption" color="textSecondary" align="center">
        {`${entry.steps.length} steps · about ${estimateMinutes(entry.steps)} minutes`}
      </AppText>
    </View>
  );
}

/** Speaks the words alone, without the introduction. */
function ReciteButton({ entry }) {
  const { play, stop } = useSpeech(entry.id);
  const isSpeaking = useSpeechState((state) => state.ownerId === entry.id);
  return isSpeaking ? (
    <Button label="Stop" icon="stop" variant="secondary" onPress={stop} />
  ) : (
    <Button
      label="Hear the words"
      icon="play"
      variant="secondary"
      onPress={() => play(entry.steps.map((step) => step.text))}
    />
  );
}

/** A meditation, a prayer or the outline of a rite. */
export function PracticeArticle({ entry }) {
  const isMeditation = entry.type === 'meditation';
  return (
    <>
      <DetailHeading
        artwork={<EntryMedallion entry={entry} size={148} />}
        overline={getEntryOverline(entry)}
        title={entry.title}
        subtitle={entry.summary}
      >
        <ProvenanceLabel provenance={entry.provenance} />
      </DetailHeading>
      {isMeditation && <BeginButton entry={entry} />}
      <Prose paragraphs={entry.paragraphs} />
      {!isMeditation && <ReciteButton entry={entry} />}
      <PracticeSteps entry={entry} />
    </>
  );
}

const styles = StyleSheet.create({ begin: { gap: SPACING.small } });
