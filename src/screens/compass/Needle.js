import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { DialLayer } from './DialLayer.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

/** angle is a shared value in degrees. */
export function Needle({ size, angle }) {
  const { colors } = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return (
    <Animated.View testID="needle" style={[StyleSheet.absoluteFill, rotationStyle]}>
      <DialLayer size={size}>
        <Path d="M0 44L-6 0H6Z" fill={colors.textSecondary} fillOpacity={0.45} />
        <Path d="M0 44V0H6Z" fill={colors.textSecondary} fillOpacity={0.35} />
        <Path d="M0 -68L-7 -6L0 0L7 -6Z" fill={colors.accent} />
        <Path d="M0 -68V0L7 -6Z" fill={colors.onAccent} fillOpacity={0.22} />
        <Circle r={8.5} fill={colors.background} stroke={colors.accent} strokeWidth={1.8} />
        <Circle r={2.4} fill={colors.accent} />
      </DialLayer>
    </Animated.View>
  );
}
