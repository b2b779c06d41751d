import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { SPACING } from '../../../constants/theme.js';
import { RuneGlyph } from '../RuneGlyph.js';

function AdjacentRune({ rune, isNext = false, onSelect }) {
  const direction = isNext ? 'Next' : 'Previous';
  const align = isNext ? 'right' : 'left';
  return (
    <Card
      label={`${direction}, ${rune.name}`}
      onPress={() => onSelect(rune.id)}
      style={[styles.card, isNext && styles.nextCard]}
    >
      <RuneGlyph glyph={rune.glyph} size={30} color={RUNE_SCRIPTS[rune.script].color} />
      <View>
        <AppText isCompact preset="overline" color="textSecondary" align={align}>
          {direction}
        </AppText>
        <AppText isCompact preset="cardTitle" align={align}>
          {rune.name}
        </AppText>
      </View>
    </Card>
  );
}

export function AdjacentRunes({ rune, onSelect }) {
  return (
    <View style={styles.row}>
      <AdjacentRune rune={rune.previousRune} onSelect={onSelect} />
      <AdjacentRune isNext rune={rune.nextRune} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  card: {
    flexGrow: 1,
    minWidth: '46%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    padding: SPACING.medium,
  },
  nextCard: { flexDirection: 'row-reverse' },
});
