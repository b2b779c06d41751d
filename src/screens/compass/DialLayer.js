import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../utils/hooks/useTheme.js';

/** One of a dial's stacked drawings. Its origin is the centre and its radius is 100. */
export function DialLayer({ size, children }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="-100 -100 200 200"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

/** The rim of a dial, and within it a shaded face of faceRadius. */
export function DialPlate({ faceRadius }) {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={isDark ? colors.surfaceRaised : colors.surface} />
          <Stop offset={1} stopColor={isDark ? colors.background : colors.accentSurface} />
        </RadialGradient>
      </Defs>
      <Circle r={99} fill={colors.surface} stroke={colors.accent} strokeWidth={1.3} />
      <Circle r={96} fill="none" stroke={colors.accent} strokeOpacity={0.5} strokeWidth={0.5} />
      <Circle
        r={faceRadius}
        fill={`url(#${gradientId})`}
        stroke={colors.accent}
        strokeOpacity={0.6}
        strokeWidth={0.6}
      />
    </>
  );
}
