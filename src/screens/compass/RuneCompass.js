import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CastStones } from './CastStones.js';
import { Notice } from './Notice.js';
import { ReadingProvenance } from './ReadingProvenance.js';
import { RuneDial } from './RuneDial.js';
import { SpinPrompt } from './SpinPrompt.js';
import { SpinReadings } from './SpinReadings.js';
import { useCompassSpin } from './useCompassSpin.js';
import { WriteNoteButton } from './WriteNoteButton.js';
import { Button } from '../../components/Button.js';
import { ScreenScrollView } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { COMPASS_MODES, TAP_SPIN } from '../../constants/compass.js';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

/** runes is from listRuneReadings. */
export function RuneCompass({ runes }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const [runeCount, setRuneCount] = useState(1);
  const compass = useCompassSpin(runes);
  const { spin, isSpinning, revealedRunes } = compass;
  const mode = COMPASS_MODES.find(({ value }) => value === runeCount);

  function changeMode(nextRuneCount) {
    if (!isSpinning && nextRuneCount !== runeCount) {
      setRuneCount(nextRuneCount);
      compass.clearSpin();
    }
  }

  function startSpin(motion) {
    scrollViewRef.current.scrollTo({ y: 0 });
    compass.startSpin(runeCount, motion);
  }

  return (
    <>
      <ScreenScrollView ref={scrollViewRef} contentStyle={styles.content}>
        <SegmentedControl
          label="Kind of reading"
          options={COMPASS_MODES}
          value={runeCount}
          onChange={changeMode}
        />
        <RuneDial
          needleAngle={compass.needleAngle}
          revealedRunes={revealedRunes}
          isSpinning={isSpinning}
          onSpin={startSpin}
        />
        {runeCount > 1 && <CastStones drawnRunes={revealedRunes} />}
        {compass.hasSaveFailed && (
          <Notice
            icon="alert-circle-outline"
            title="Not saved"
            message="This reading could not be added to your history."
          >
            <Button label="Try again" variant="secondary" onPress={compass.retrySave} />
          </Notice>
        )}
        {spin ? (
          <SpinReadings spin={spin} runes={runes} points={compass.points} />
        ) : (
          <SpinPrompt prompt={mode.prompt} isSpinning={isSpinning} />
        )}
        <ReadingProvenance />
      </ScreenScrollView>
      <View
        style={[
          styles.actions,
          { borderColor: colors.border, paddingBottom: insets.bottom + SPACING.small },
        ]}
      >
        <Button
          isCompact
          label={spin ? mode.repeatLabel : mode.startLabel}
          isDisabled={isSpinning}
          onPress={() => startSpin(TAP_SPIN)}
          style={styles.action}
        />
        {spin && (
          <WriteNoteButton
            isCompact
            spin={spin}
            runes={runes}
            variant="secondary"
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.medium },
  actions: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  action: { flex: 1, paddingHorizontal: SPACING.small },
});
