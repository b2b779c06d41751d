import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Needle } from './Needle.js';
import { RuneDialFace } from './RuneDialFace.js';
import { useDialSize } from './useDialSize.js';
import { Touchable } from '../../components/Touchable.js';
import { TAP_SPIN } from '../../constants/compass.js';
import { measureSwipe } from '../../utils/compass/planSpin.js';

const SWIPE_THRESHOLD_RANGE = [-16, 16];

/** Calls onSpin({ direction, strength }) on a tap or a swipe. */
export function RuneDial({ needleAngle, revealedRunes, isSpinning, onSpin }) {
  const size = useDialSize(0.39);
  const swipe = Gesture.Pan()
    .withTestId('dialSwipe')
    .runOnJS(true)
    .onEnd((event, isSuccessful) => isSuccessful && onSpin(measureSwipe(event, size)));
  if (revealedRunes.length > 0) {
    // A vertical swipe must scroll to the reading, not replace it.
    swipe.activeOffsetX(SWIPE_THRESHOLD_RANGE).failOffsetY(SWIPE_THRESHOLD_RANGE);
  }

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.dial}>
        <Touchable
          label="Compass dial"
          accessibilityHint="Spins the needle over the 24 runes"
          aria-busy={isSpinning}
          onPress={() => onSpin(TAP_SPIN)}
          style={{ width: size, height: size }}
        >
          <RuneDialFace size={size} highlightedRuneIds={revealedRunes.map((rune) => rune.runeId)} />
          <Needle size={size} angle={needleAngle} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

// The needle's square layer turns, and its corners must not cover other controls.
const styles = StyleSheet.create({ dial: { alignSelf: 'center', overflow: 'hidden' } });
