import { memo } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import * as paths from './landscapePaths.js';
import { LANDSCAPE_COLORS, MOON_COLORS, SUN_COLOR } from '../../constants/artwork.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function Sun() {
  return (
    <G fill={SUN_COLOR}>
      <Circle cx={128} cy={176} r={38} opacity={0.12} />
      <Circle cx={128} cy={176} r={27} opacity={0.2} />
      <Circle cx={128} cy={176} r={17} />
    </G>
  );
}

/** The day's rune on a standing stone: under the northern lights in the dark theme, and in daylight in the light one. */
export const RunestoneScene = memo(function RunestoneScene({ rune, height }) {
  const { colors, isDark } = useTheme();
  const palette = LANDSCAPE_COLORS[isDark ? 'dark' : 'light'];
  const runePath = paths.buildCarvedRunePath(rune);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={paths.SCENE_VIEW_BOX}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id="sky" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.1} stopColor={palette.skyTop} />
          <Stop offset={0.72} stopColor={palette.skyBottom} />
        </LinearGradient>
        <LinearGradient id="skyBand" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.band} stopOpacity={0} />
          <Stop offset={0.65} stopColor={palette.band} stopOpacity={isDark ? 0.34 : 0.6} />
          <Stop offset={1} stopColor={palette.band} stopOpacity={0.04} />
        </LinearGradient>
        <LinearGradient id="stone" x1={0} y1={0} x2={1} y2={0.5}>
          <Stop offset={0} stopColor={palette.stoneLight} />
          <Stop offset={1} stopColor={palette.stoneDark} />
        </LinearGradient>
      </Defs>
      <Rect x={-600} width={1200} height={paths.SCENE_HEIGHT} fill="url(#sky)" />
      {isDark ? (
        <Path
          d={paths.STARS_PATH}
          stroke={MOON_COLORS.light}
          strokeOpacity={0.6}
          strokeWidth={1.5}
          {...LINE_PROPS}
        />
      ) : (
        <Sun />
      )}
      {paths.SKY_BAND_PATHS.map((path) => (
        <Path key={path} d={path} fill="url(#skyBand)" />
      ))}
      <Path d={paths.FAR_RIDGE_PATH} fill={palette.farRidge} />
      <Path d={paths.SNOW_PATH} fill={palette.snow} />
      <Path d={paths.NEAR_RIDGE_PATH} fill={palette.nearRidge} />
      <Path d={paths.FOREST_PATH} fill={palette.forest} />
      <Path d={paths.STONE_PATH} fill="url(#stone)" />
      <Path d={paths.STONE_CRACKS_PATH} stroke={palette.stoneDark} {...LINE_PROPS} />
      <Path d={paths.BAND_PATH} stroke={palette.carving} strokeWidth={1.4} {...LINE_PROPS} />
      <Path
        d={paths.INSCRIPTION_PATH}
        stroke={palette.inscription}
        strokeWidth={1.2}
        {...LINE_PROPS}
      />
      <Path
        d={runePath}
        stroke={palette.rune}
        strokeOpacity={isDark ? 0.09 : 0}
        strokeWidth={24}
        {...LINE_PROPS}
      />
      <Path
        d={runePath}
        stroke={palette.rune}
        strokeOpacity={0.16}
        strokeWidth={14}
        {...LINE_PROPS}
      />
      <Path d={runePath} stroke={palette.rune} strokeWidth={7} {...LINE_PROPS} />
      <Path d={paths.GROUND_PATH} fill={colors.background} />
    </Svg>
  );
});
