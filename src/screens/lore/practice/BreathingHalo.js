import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { HALF_BREATH_DURATION_MS } from '../../../constants/practice.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';

const RESTING_SCALE = 0.8;
const RING_RADII = [99, 90, 81];
const TIMING = { duration: HALF_BREATH_DURATION_MS, easing: Easing.inOut(Easing.sin) };

/** Rings that swell and shrink behind children at the pace of slow breathing. Reduce Motion keeps them still. */
export function BreathingHalo({ size, isMoving, children }) {
  const { colors } = useTheme();
  const scale = useSharedValue(RESTING_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isMoving) {
      scale.set(
        withRepeat(withSequence(withTiming(1, TIMING), withTiming(RESTING_SCALE, TIMING)), -1),
      );
    }
    return () => cancelAnimation(scale);
  }, [isMoving, scale]);

  return (
    <View aria-hidden style={[styles.halo, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              r={radius}
              fill={colors.accent}
              fillOpacity={0.05}
              stroke={colors.accent}
              strokeOpacity={0.2}
              strokeWidth={0.5}
            />
          ))}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
