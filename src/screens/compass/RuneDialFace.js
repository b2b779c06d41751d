import { Circle, G, Path } from 'react-native-svg';

import { DialLayer, DialPlate } from './DialLayer.js';
import { SECTOR_ANGLE, SECTOR_COUNT } from '../../constants/compass.js';
import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';
import { getRuneAngle } from '../../utils/compass/planSpin.js';
import { getPolarPoint } from '../../utils/geometry/getPolarPoint.js';
import { buildSectorPath, buildTickPath } from '../../utils/geometry/ringPaths.js';
import { useTheme } from '../../utils/hooks/useTheme.js';
import { getElderRune } from '../../utils/runes/getElderRune.js';
import { buildRuneRingPath } from '../../utils/runes/strokePaths.js';

const RING = { innerRadius: 70, outerRadius: 96 };
const RUNE_LAYOUT = { center: 0, radius: 83, height: 13 };
const RUNE_STYLE = {
  fill: 'none',
  strokeWidth: 1.3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};
const RUNE_RING_PATH = buildRuneRingPath(ELDER_FUTHARK, RUNE_LAYOUT);
const SECTOR_PATH = buildSectorPath({ ...RING, sweepAngle: SECTOR_ANGLE });
const DIVIDER_PATH = buildTickPath({ ...RING, count: SECTOR_COUNT, startAngle: SECTOR_ANGLE / 2 });
const TICK_PATH = buildTickPath({ count: SECTOR_COUNT, innerRadius: 66, outerRadius: 70 });
const ROSETTE_RADIUS = 30;
const ROSETTE_CENTERS = Array.from({ length: 8 }, (_, index) =>
  getPolarPoint(index * 45, ROSETTE_RADIUS),
);

/** The ring of 24 runes, with the sectors of highlightedRuneIds filled. */
export function RuneDialFace({ size, highlightedRuneIds }) {
  const { colors } = useTheme();
  return (
    <DialLayer size={size}>
      <DialPlate faceRadius={RING.innerRadius} />
      <G fill="none" stroke={colors.accent} strokeOpacity={0.24} strokeWidth={0.5}>
        <Circle r={2 * ROSETTE_RADIUS} />
        {ROSETTE_CENTERS.map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={ROSETTE_RADIUS} />
        ))}
        <Path d={DIVIDER_PATH} strokeOpacity={0.4} />
        <Path d={TICK_PATH} strokeOpacity={0.8} />
      </G>
      <Path d={RUNE_RING_PATH} stroke={colors.textPrimary} {...RUNE_STYLE} />
      {highlightedRuneIds.map((runeId) => (
        <G key={runeId} transform={`rotate(${getRuneAngle(runeId)})`}>
          <Path d={SECTOR_PATH} fill={colors.accent} />
          <Path
            d={buildRuneRingPath([getElderRune(runeId)], RUNE_LAYOUT)}
            stroke={colors.onAccent}
            {...RUNE_STYLE}
          />
        </G>
      ))}
    </DialLayer>
  );
}
