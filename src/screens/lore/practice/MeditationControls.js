import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { useContentPadding } from '../../../components/Screen.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme.js';
import { formatCountdown } from '../../../utils/practice/meditationTiming.js';

function describeStatus({ status, remainingSeconds }) {
  if (status === 'paused') {
    return 'Paused';
  }
  return remainingSeconds === null ? 'Listen' : `Rest here · ${formatCountdown(remainingSeconds)}`;
}

/** state and dispatch come from useMeditation. */
export function MeditationControls({ state, dispatch }) {
  const { steps, stepIndex, isVoiceOn } = state;
  const isPlaying = state.status === 'playing';
  return (
    <View style={[useContentPadding(), styles.controls]}>
      <View style={styles.row}>
        <AppText isCompact preset="caption" color="textSecondary">
          {`Step ${stepIndex + 1} of ${steps.length}`}
        </AppText>
        <AppText isCompact preset="label" color="accent">
          {describeStatus(state)}
        </AppText>
      </View>
      <ProgressBar label="Meditation progress" progress={(stepIndex + 1) / steps.length} />
      <View style={[styles.row, styles.buttons]}>
        <View style={styles.spacer} />
        <IconButton
          label="Previous step"
          icon="play-skip-back"
          isDisabled={stepIndex === 0}
          onPress={() => dispatch('goToPreviousStep')}
        />
        <IconButton
          label={isPlaying ? 'Pause' : 'Resume'}
          icon={isPlaying ? 'pause' : 'play'}
          size={28}
          background="accent"
          color="onAccent"
          onPress={() => dispatch(isPlaying ? 'pause' : 'resume')}
          style={styles.mainButton}
        />
        <IconButton
          label="Next step"
          icon="play-skip-forward"
          onPress={() => dispatch('goToNextStep')}
        />
        <IconButton
          role="switch"
          label="Voice"
          aria-checked={isVoiceOn}
          icon={isVoiceOn ? 'volume-high-outline' : 'volume-mute-outline'}
          color="textSecondary"
          onPress={() => dispatch(isVoiceOn ? 'disableVoice' : 'enableVoice')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.small, paddingTop: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { alignSelf: 'center', width: '100%', maxWidth: 380, marginTop: SPACING.small },
  spacer: { width: MIN_TOUCH_SIZE },
  mainButton: { width: 64, height: 64 },
});
