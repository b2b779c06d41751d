import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { EmblemShape } from './EmblemShape.js';
import { RAGNAROK_COLORS as COLORS, RAGNAROK_EMBLEMS } from '../../constants/loreArtwork.js';
import { RADII } from '../../constants/theme.js';

const WIDTH = 350;
const HEIGHT = 230;
const SUN = { cx: 178, cy: 74 };
const FALLING_STARS_PATH =
  'M52 22l-14 20M96 14l-8 12M250 20l-13 19M312 34l-16 23M286 12l-6 9M22 62l-7 10M334 82l-7 10';
const RIDGE_PATH =
  'M0 168l26-20 18 10 34-34 22 24 14-8 30 28 22-12 26 14 30-24 16 10 32-36 26 30 18-12 36 26v66H0z';
const CLIFF_PATH = 'M0 166l30-6 48 2 44-4 14 5-12 14 6 12-14 16 10 25H0z';
const SEA_PATH = `M-10 196${'q14 2 22-10q2 12 18 10'.repeat(9)}V230H-10z`;
const NEAR_SEA_PATH = `M-26 216${'q18 2 28-12q3 14 22 12'.repeat(8)}V230H-26z`;

/** A row of tongues of flame along the horizon, one for each of heights. */
function buildFlamePath(heights, startX) {
  const tongues = heights.map(
    (height) =>
      `c-8 ${-height * 0.45} 18 ${-height * 0.55} 12 ${-height}c18 ${height * 0.4} 0 ${height * 0.7} 14 ${height}`,
  );
  return `M${startX} 166${tongues.join('')}v30H${startX}z`;
}

const FLAME_PATHS = [
  buildFlamePath([52, 70, 48, 76, 58, 44, 38, 46, 62, 78, 56, 84, 60, 72], -6),
  buildFlamePath([30, 44, 34, 50, 32, 26, 20, 28, 34, 48, 40, 54, 36, 44], 0),
];

export function RagnarokScene() {
  const skyId = useId();
  const coronaId = useId();
  return (
    <View
      accessible
      role="img"
      aria-label="The wolf and the serpent under a black sun, while the mountains burn"
      style={styles.scene}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={COLORS.skyTop} />
            <Stop offset={0.42} stopColor={COLORS.skyMiddle} />
            <Stop offset={0.8} stopColor={COLORS.skyBottom} />
          </LinearGradient>
          <RadialGradient id={coronaId}>
            <Stop offset={0.35} stopColor={COLORS.corona} stopOpacity={0.95} />
            <Stop offset={0.52} stopColor={COLORS.skyBottom} stopOpacity={0.45} />
            <Stop offset={1} stopColor={COLORS.skyBottom} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${skyId})`} />
        <Path
          d={FALLING_STARS_PATH}
          stroke={COLORS.corona}
          strokeOpacity={0.6}
          strokeLinecap="round"
        />
        <Circle {...SUN} r={82} fill={`url(#${coronaId})`} />
        <Circle {...SUN} r={31} fill={COLORS.silhouette} stroke={COLORS.corona} strokeWidth={1.5} />
        {FLAME_PATHS.map((path, index) => (
          <Path key={index} d={path} fill={COLORS.flames[index]} fillOpacity={0.75} />
        ))}
        <Path d={RIDGE_PATH} fill={COLORS.farRidge} />
        <EmblemShape
          emblem={RAGNAROK_EMBLEMS.ship}
          x={156}
          y={150}
          size={52}
          fill={COLORS.silhouette}
        />
        <EmblemShape
          isMirrored
          emblem={RAGNAROK_EMBLEMS.serpent}
          x={226}
          y={92}
          size={116}
          fill={COLORS.silhouette}
        />
        <Path d={SEA_PATH} fill={COLORS.sea} stroke={COLORS.skyBottom} strokeOpacity={0.5} />
        <EmblemShape
          emblem={RAGNAROK_EMBLEMS.wolf}
          x={18}
          y={72}
          size={112}
          fill={COLORS.silhouette}
        />
        <Path d={CLIFF_PATH} fill={COLORS.silhouette} />
        <Path
          d={NEAR_SEA_PATH}
          fill={COLORS.silhouette}
          stroke={COLORS.skyBottom}
          strokeOpacity={0.3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
