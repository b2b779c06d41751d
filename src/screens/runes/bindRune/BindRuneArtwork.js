import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { BIND_RUNE_STROKE_WIDTH, FRAME_RADIUS } from '../../../constants/bindRune.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';
import { buildBindRuneStrokes, buildLayerPath } from '../../../utils/runes/bindRuneGeometry.js';
import { formatRuneNames } from '../../../utils/runes/bindRuneLayers.js';
import { buildStrokePath } from '../../../utils/runes/strokePaths.js';

const OUTER_RADIUS = FRAME_RADIUS + 2.5;
const EXTENT = OUTER_RADIUS + 1;

/** layers on one stave, in a round frame. The rune highlightedRuneId, if given, has a halo. */
export function BindRuneArtwork({ layers, size, highlightedRuneId }) {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  const isEmpty = layers.length === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={isEmpty ? 'An empty stave' : `Bind rune of ${formatRuneNames(layers, ', ')}`}
    >
      <Svg width={size} height={size} viewBox={`${-EXTENT} ${-EXTENT} ${2 * EXTENT} ${2 * EXTENT}`}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={isDark ? colors.surfaceRaised : colors.surface} />
            <Stop offset={1} stopColor={isDark ? colors.surface : colors.background} />
          </RadialGradient>
        </Defs>
        <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
          <Circle r={OUTER_RADIUS} fill={`url(#${gradientId})`} strokeWidth={0.7} />
          <Circle r={FRAME_RADIUS} strokeOpacity={0.4} strokeWidth={0.4} />
          {highlightedRuneId && (
            <Path
              d={buildLayerPath(layers, highlightedRuneId)}
              strokeOpacity={0.2}
              strokeWidth={3 * BIND_RUNE_STROKE_WIDTH}
            />
          )}
          <Path
            testID="bindRunePath"
            d={buildStrokePath(buildBindRuneStrokes(layers))}
            strokeOpacity={isEmpty ? 0.3 : 1}
            strokeWidth={BIND_RUNE_STROKE_WIDTH}
          />
        </G>
      </Svg>
    </View>
  );
}
