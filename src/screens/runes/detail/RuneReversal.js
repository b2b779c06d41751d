import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { ElderRuneGlyph } from '../../../components/artwork/ElderRuneGlyph.js';
import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';
import { Card } from '../../../components/Card.js';
import { SPACING } from '../../../constants/theme.js';
import { useReadingStyle } from '../../../utils/hooks/useReadingStyle.js';

/** Only Elder runes are read reversed. A symmetrical one says why it has no such meaning. */
export function RuneReversal({ rune }) {
  const readingStyle = useReadingStyle();
  if (rune.script !== 'elder') {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <EmblemBadge>
          <ElderRuneGlyph isReversed runeId={rune.id} size={26} />
        </EmblemBadge>
        <AppText role="heading" preset="cardTitle" style={styles.title}>
          {rune.reversedMeaning ? 'Reversed' : 'No reversed meaning'}
        </AppText>
      </View>
      <AppText preset="reading" style={readingStyle}>
        {rune.reversedMeaning ?? rune.symmetryNote}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  title: { flex: 1 },
});
