import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { ElderRuneGlyph } from '../../components/artwork/ElderRuneGlyph.js';
import { MoonIcon } from '../../components/artwork/MoonIcon.js';
import { SPACING } from '../../constants/theme.js';

/** The moon and the rune of a note's day. day is the result of getNoteDay. */
export function NoteDayLine({ day: { moonPhase, rune }, preset = 'small' }) {
  return (
    <View style={styles.line}>
      <View style={styles.item}>
        <MoonIcon cycleFraction={moonPhase.cycleFraction} size={15} />
        <AppText preset={preset} color="textSecondary" style={styles.label}>
          {moonPhase.name}
        </AppText>
      </View>
      <View style={styles.item}>
        <ElderRuneGlyph runeId={rune.id} size={15} />
        <AppText preset={preset} color="textSecondary" style={styles.label}>
          {rune.name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.medium },
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 5 },
  label: { flexShrink: 1 },
});
