import { StyleSheet, View } from 'react-native';

import { ElderRuneGlyph } from '../../components/artwork/ElderRuneGlyph.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { ListCard } from '../../components/ListCard.js';
import { SPACING } from '../../constants/theme.js';
import { formatDrawnRunes, formatSpinTime } from '../../utils/compass/describeSpin.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';

export function SpinCard({ spin }) {
  const openTarget = useOpenTarget();
  const isCast = spin.runes.length > 1;
  const badge = (
    <EmblemBadge size={60}>
      <View style={styles.glyphs}>
        {spin.runes.map((drawnRune, index) => (
          <View key={index} style={isCast && styles.castGlyph}>
            <ElderRuneGlyph {...drawnRune} size={isCast ? 21 : 34} />
          </View>
        ))}
      </View>
    </EmblemBadge>
  );
  return (
    <ListCard
      leading={badge}
      overline={isCast ? 'Three-rune cast' : null}
      title={formatDrawnRunes(spin.runes)}
      subtitle={formatSpinTime(spin)}
      onPress={() => openTarget({ targetType: 'compassSpin', targetId: spin.id })}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.small },
  glyphs: { flexDirection: 'row' },
  // A glyph's square is wider than its strokes.
  castGlyph: { marginHorizontal: -2.5 },
});
