import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';
import { useTheme } from '../../utils/hooks/useTheme.js';
import { buildRuneRingPath } from '../../utils/runes/strokePaths.js';

const RUNE_RING = {
  path: buildRuneRingPath(ELDER_FUTHARK, { center: 100, radius: 86, height: 11 }),
  strokeWidth: 1.1,
};

/** A ring around children, by default of the 24 Elder runes. color is a theme token. */
export function Medallion({ size, color = 'accent', ring = RUNE_RING, children }) {
  const { colors } = useTheme();
  const tint = colors[color];
  return (
    <View aria-hidden style={[styles.medallion, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
        <Circle
          cx={100}
          cy={100}
          r={98}
          fill={tint}
          fillOpacity={0.08}
          stroke={tint}
          strokeOpacity={0.7}
        />
        <Circle cx={100} cy={100} r={74} fill={colors.surface} stroke={tint} strokeOpacity={0.45} />
        <Path
          d={ring.path}
          fill="none"
          stroke={tint}
          strokeOpacity={0.8}
          strokeWidth={ring.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
