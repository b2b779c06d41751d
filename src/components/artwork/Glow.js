import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../utils/hooks/useTheme.js';

const RADIUS = 230;

/** A Screen backdrop: soft light behind the artwork at the top. color is a theme token. */
export function Glow({ color = 'accent', centerY = 180 }) {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  return (
    <Svg width="100%" height={centerY + RADIUS}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={isDark ? 0.2 : 0.1} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx="50%" cy={centerY} r={RADIUS} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
