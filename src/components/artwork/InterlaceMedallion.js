import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../utils/hooks/useTheme.js';

const CROSSING_COUNT = 28;
const RING_RADIUS = 86;
const AMPLITUDE = 6.5;
const POINTS_PER_STRAND = 14;
// The part of the distance between two crossings that is left blank where a strand passes under.
const UNDERPASS_GAP = 0.17;

/** One visible piece of the plait: from one underpass, over the next crossing, to the following underpass. */
function buildStrandPath(crossingIndex) {
  const points = Array.from({ length: POINTS_PER_STRAND }, (_, index) => {
    const offset = ((2 * index) / (POINTS_PER_STRAND - 1) - 1) * (1 - UNDERPASS_GAP);
    const angle = ((crossingIndex + offset) * 2 * Math.PI) / CROSSING_COUNT;
    const radius = RING_RADIUS + AMPLITUDE * Math.sin(offset * Math.PI);
    return `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

const PLAIT_PATH = Array.from({ length: CROSSING_COUNT }, (_, index) =>
  buildStrandPath(index),
).join('');

/** A plaited ring around children: the Medallion of traditions that did not use runes. */
export function InterlaceMedallion({ size, color = 'accent', children }) {
  const { colors } = useTheme();
  const tint = colors[color];
  return (
    <View aria-hidden style={[styles.medallion, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle r={98} fill={tint} fillOpacity={0.08} stroke={tint} strokeOpacity={0.7} />
        <Circle r={74} fill={colors.surface} stroke={tint} strokeOpacity={0.45} />
        <Path
          d={PLAIT_PATH}
          fill="none"
          stroke={tint}
          strokeOpacity={0.8}
          strokeWidth={2}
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
