import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useReadingStyle } from '../../../utils/hooks/useReadingStyle.js';
import { useSpeechState } from '../../../utils/hooks/useSpeech.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';
import { CitationChips } from '../CitationChips.js';

function PracticeStep({ entryId, step, index, align }) {
  const { colors } = useTheme();
  const readingStyle = useReadingStyle();
  const isSpoken = useSpeechState((state) => state.ownerId === entryId && state.index === index);
  const { heading, text, pauseSeconds, passageId } = step;
  return (
    <View style={[styles.step, isSpoken && { backgroundColor: colors.accentSurface }]}>
      {heading && (
        <AppText role="heading" preset="overline" color="accent" align={align}>
          {heading}
        </AppText>
      )}
      <AppText preset="reading" align={align} style={readingStyle}>
        {text}
      </AppText>
      {passageId && (
        <CitationChips citations={[step]} style={align === 'center' && styles.centered} />
      )}
      {pauseSeconds && (
        <AppText preset="subtitle" color="textSecondary" align={align} style={styles.pause}>
          {`Pause for ${pauseSeconds} seconds`}
        </AppText>
      )}
    </View>
  );
}

/** The words of a prayer are centred like verse; instructions are ranged left. */
export function PracticeSteps({ entry }) {
  const align = entry.category === 'prayer' ? 'center' : 'left';
  return (
    <Card style={styles.card}>
      {entry.steps.map((step, index) => (
        <PracticeStep key={index} entryId={entry.id} step={step} index={index} align={align} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.tiny, paddingVertical: SPACING.medium },
  step: { gap: SPACING.tiny, padding: SPACING.medium, borderRadius: RADII.small },
  centered: { justifyContent: 'center' },
  pause: { fontSize: 15 },
});
