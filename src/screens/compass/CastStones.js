import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '../../components/AppText.js';
import { ElderRuneGlyph } from '../../components/artwork/ElderRuneGlyph.js';
import { CAST_POSITIONS } from '../../constants/compass.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { formatDrawnRune } from '../../utils/compass/describeSpin.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

function CastStone({ position, drawnRune }) {
  const { colors } = useTheme();
  const stoneStyle = drawnRune
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View
      accessible
      role="img"
      aria-label={`${position}: ${drawnRune ? formatDrawnRune(drawnRune) : 'not yet drawn'}`}
      style={styles.position}
    >
      <View style={[styles.stone, stoneStyle]}>
        {drawnRune && (
          <Animated.View entering={ZoomIn}>
            <ElderRuneGlyph {...drawnRune} size={40} />
          </Animated.View>
        )}
      </View>
      <AppText isCompact preset="caption" color="textSecondary" align="center">
        {position}
      </AppText>
    </View>
  );
}

/** The three positions of a cast, of which the first drawnRunes.length are filled. */
export function CastStones({ drawnRunes }) {
  return (
    <View style={styles.row}>
      {CAST_POSITIONS.map((position, index) => (
        <CastStone key={position} position={position} drawnRune={drawnRunes[index]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 340 },
  position: { flex: 1, alignItems: 'center', gap: SPACING.tiny },
  stone: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 68,
    borderWidth: 1,
    borderRadius: RADII.small,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
});
