import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';
import { Card } from '../../../components/Card.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useReadingStyle } from '../../../utils/hooks/useReadingStyle.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';
import { SpelledRunes } from '../SpelledRunes.js';

function InscriptionCard({ inscription }) {
  const { colors } = useTheme();
  const readingStyle = useReadingStyle();
  const { color, name: scriptName } = RUNE_SCRIPTS[inscription.script];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <EmblemBadge name={inscription.emblem} color={color} size={52} />
        <View style={styles.titles}>
          <AppText preset="overline" color={color}>
            {scriptName}
          </AppText>
          <AppText role="heading" preset="cardTitle">
            {inscription.title}
          </AppText>
          <AppText preset="caption" color="textSecondary">
            {inscription.origin}
          </AppText>
        </View>
      </View>
      <View style={[styles.carving, { backgroundColor: colors.background }]}>
        <SpelledRunes script={inscription.script} size={26}>
          {inscription.runes}
        </SpelledRunes>
        <AppText preset="label" color="textSecondary" align="center">
          {inscription.transliteration}
        </AppText>
      </View>
      <AppText preset="subtitle" align="center" style={readingStyle}>
        {`“${inscription.meaning}”`}
      </AppText>
      <AppText preset="caption" color="textSecondary">
        {inscription.note}
      </AppText>
    </Card>
  );
}

export function InscriptionList({ items }) {
  return items.map((inscription) => (
    <InscriptionCard key={inscription.title} inscription={inscription} />
  ));
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  titles: { flex: 1 },
  carving: { gap: SPACING.tiny, padding: SPACING.medium, borderRadius: RADII.small },
});
