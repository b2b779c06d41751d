import { G, Path, Text as SvgText } from 'react-native-svg';

import { DialLayer, DialPlate } from './DialLayer.js';
import { COMPASS_POINTS } from '../../constants/compass.js';
import { FONTS } from '../../constants/typography.js';
import { buildTickPath } from '../../utils/geometry/ringPaths.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

const MINOR_TICK_PATH = buildTickPath({ count: 120, innerRadius: 93.5, outerRadius: 96 });
const MAJOR_TICK_PATH = buildTickPath({ count: 24, innerRadius: 91, outerRadius: 96 });

/** The Wayfinder's ring, with its degree marks and compass points. */
export function CompassRose({ size }) {
  const { colors } = useTheme();
  return (
    <DialLayer size={size}>
      <DialPlate faceRadius={75} />
      <Path d={MINOR_TICK_PATH} stroke={colors.accent} strokeOpacity={0.6} strokeWidth={0.4} />
      <Path d={MAJOR_TICK_PATH} stroke={colors.accent} strokeWidth={0.8} />
      {COMPASS_POINTS.map((point, index) => {
        const isCardinal = point.length === 1;
        const color = isCardinal ? colors.textPrimary : colors.textSecondary;
        return (
          <G key={point} transform={`rotate(${(index * 360) / COMPASS_POINTS.length})`}>
            <SvgText
              y={isCardinal ? -79 : -80.5}
              textAnchor="middle"
              fontFamily={FONTS.serifBold}
              fontSize={isCardinal ? 14 : 8}
              fill={index === 0 ? colors.accent : color}
            >
              {point}
            </SvgText>
          </G>
        );
      })}
    </DialLayer>
  );
}
