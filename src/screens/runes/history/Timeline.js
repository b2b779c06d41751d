import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';
import { Card } from '../../../components/Card.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useIsLargeText } from '../../../utils/hooks/useIsLargeText.js';
import { useReadingStyle } from '../../../utils/hooks/useReadingStyle.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';
import { SpelledRunes } from '../SpelledRunes.js';

function Era({ era, isLast }) {
  const { colors } = useTheme();
  const readingStyle = useReadingStyle();
  const isLargeText = useIsLargeText();
  const { color } = RUNE_SCRIPTS[era.script];
  return (
    <View style={isLargeText ? styles.stackedEra : styles.era}>
      <View style={styles.rail}>
        <EmblemBadge name={era.emblem} color={color} size={52} />
        {!isLast && !isLargeText && (
          <View style={[styles.line, { backgroundColor: colors[color] }]} />
        )}
      </View>
      <View style={[styles.text, isLargeText && styles.stackedText, !isLast && styles.spacedText]}>
        <View>
          <AppText preset="overline" color={color}>
            {era.date}
          </AppText>
          <AppText role="heading" preset="heading">
            {era.title}
          </AppText>
        </View>
        <AppText preset="reading" style={readingStyle}>
          {era.body}
        </AppText>
        {era.runes && (
          <Card style={styles.sample}>
            <SpelledRunes script={era.script} size={22}>
              {era.runes}
            </SpelledRunes>
            <AppText preset="small" color="textSecondary" align="center">
              {era.caption}
            </AppText>
          </Card>
        )}
      </View>
    </View>
  );
}

export function Timeline({ items }) {
  return (
    <View>
      {items.map((era, index) => (
        <Era key={era.title} era={era} isLast={index === items.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stackedEra: { gap: SPACING.small },
  stackedText: { flex: undefined },
  era: { flexDirection: 'row', gap: SPACING.medium },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, opacity: 0.35 },
  text: { flex: 1, gap: SPACING.small },
  spacedText: { paddingBottom: SPACING.huge },
  sample: { gap: SPACING.tiny, padding: SPACING.medium, borderRadius: RADII.small },
});
