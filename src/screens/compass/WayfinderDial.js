import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CompassRose } from './CompassRose.js';
import { useDialSize } from './useDialSize.js';
import { Vegvisir } from '../../components/artwork/Vegvisir.js';
import { Icon } from '../../components/Icon.js';

const VEGVISIR_SIZE_RATIO = 0.71;

/** heading is a shared value in degrees. The drawing turns against it, so that its N stays on north. */
export function WayfinderDial({ heading, hasPointer }) {
  const size = useDialSize(0.46);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-heading.get()}deg` }],
  }));
  return (
    <View
      accessible
      role="img"
      aria-label="The Vegvísir: eight staves in a ring of compass points"
      style={styles.dial}
    >
      {hasPointer && <Icon name="caret-down" size={22} color="accent" />}
      <Animated.View
        testID="wayfinderDrawing"
        style={[styles.drawing, { width: size, height: size }, rotationStyle]}
      >
        <CompassRose size={size} />
        <View>
          <Vegvisir size={size * VEGVISIR_SIZE_RATIO} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the turning square must not widen the scrolling content.
  dial: { alignItems: 'center', overflow: 'hidden' },
  drawing: { alignItems: 'center', justifyContent: 'center' },
});
