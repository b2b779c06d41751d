import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { SPACING } from '../../../constants/theme.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
import { RuneGlyph } from '../RuneGlyph.js';

const LONG_NAME_LENGTH = 9;

/** A rune on a tile shaped like a standing stone. */
export function RuneTile({ rune, isShortTwig }) {
  const openTarget = useOpenTarget();
  return (
    <Card
      label={`${rune.name}, ${rune.keywords}`}
      onPress={() => openTarget({ targetType: 'rune', targetId: rune.id })}
      style={styles.tile}
    >
      <RuneGlyph
        glyph={(isShortTwig && rune.shortTwigGlyph) || rune.glyph}
        size={42}
        color={RUNE_SCRIPTS[rune.script].color}
      />
      <AppText
        isCompact
        adjustsFontSizeToFit
        numberOfLines={1}
        preset={rune.name.length > LONG_NAME_LENGTH ? 'small' : 'caption'}
        style={styles.name}
      >
        {rune.name}
      </AppText>
      <AppText isCompact preset="small" color="textSecondary">
        {rune.transliteration}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingTop: 14,
    paddingBottom: 6,
    borderTopLeftRadius: 34,
    borderTopRightRadius: 34,
  },
  name: { marginTop: SPACING.tiny },
});
