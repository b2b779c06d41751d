import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';
import { useTheme } from '../../utils/hooks/useTheme.js';
import { buildRuneRingPath } from '../../utils/runes/strokePaths.js';

export const MEDALLION_RING_RADIUS = 86;

const RUNE_RING = (
  <Path
    d={buildRuneRingPath(ELDER_FUTHARK, { center: 0, radius: MEDALLION_RING_RADIUS, height: 11 })}
    strokeWidth={1.1}
  />
);

/** A ring around children. ring is SVG around the origin, by default the 24 Elder runes. color is a theme token. */
export function Medallion({ size, color = 'accent', ring = RUNE_RING, children }) {
  const { colors } = useTheme();
  const tint = colors[color];
  return (
    <View aria-hidden style={[styles.medallion, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle r={98} fill={tint} fillOpacity={0.08} stroke={tint} strokeOpacity={0.7} />
        <Circle r={74} fill={colors.surface} stroke={tint} strokeOpacity={0.45} />
        <G
          fill="none"
          stroke={tint}
          strokeOpacity={0.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {ring}
        </G>
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
