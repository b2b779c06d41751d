import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Touchable } from '../../components/Touchable.js';
import { SPEECH_RATES } from '../../constants/settings.js';
import { FLOATING_SHADOW, RADII, SPACING } from '../../constants/theme.js';
import { useSetting, useUpdateSettings } from '../../utils/hooks/useSetting.js';
import { useSpeechState } from '../../utils/hooks/useSpeech.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

function RateButton({ onChange }) {
  const rate = useSetting('speechRate');
  const updateSettings = useUpdateSettings();

  function selectNextRate() {
    updateSettings({
      speechRate: SPEECH_RATES[(SPEECH_RATES.indexOf(rate) + 1) % SPEECH_RATES.length],
    });
    onChange();
  }

  return (
    <Touchable label={`Speech rate, ${rate} times`} onPress={selectNextRate} style={styles.rate}>
      <AppText isCompact preset="label">{`${rate}×`}</AppText>
    </Touchable>
  );
}

/** A Listen button, which becomes the player while this chapter is being spoken. */
export function SpeechBar({ chapter, onListen, onStop }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { ownerId, status, index, pause, resume, seek } = useSpeechState((state) => state);
  const position = { bottom: insets.bottom + SPACING.medium };
  const mainButtonColors = { background: 'accent', color: 'onAccent' };

  if (ownerId !== chapter.id) {
    return (
      <IconButton
        label="Listen"
        icon="headset"
        onPress={onListen}
        style={[styles.floating, styles.listen, position]}
        {...mainButtonColors}
      />
    );
  }
  return (
    <View
      style={[
        styles.floating,
        styles.player,
        position,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <IconButton
        label="Stop listening"
        icon="close"
        size={20}
        color="textSecondary"
        onPress={onStop}
      />
      <View style={styles.status}>
        <AppText
          isCompact
          preset="cardTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {chapter.passages[index].label}
        </AppText>
        <ProgressBar label="Listening progress" progress={(index + 1) / chapter.passages.length} />
      </View>
      <IconButton
        label="Previous passage"
        icon="play-skip-back"
        size={18}
        isDisabled={index === 0}
        onPress={() => seek(index - 1)}
      />
      <IconButton
        label="Next passage"
        icon="play-skip-forward"
        size={18}
        isDisabled={index === chapter.passages.length - 1}
        onPress={() => seek(index + 1)}
      />
      {/* An utterance keeps the rate that it started with, so the passage restarts. */}
      <RateButton onChange={() => seek(index)} />
      {/* Where the Listen button was, so that a double tap does not close the player. */}
      {status === 'playing' ? (
        <IconButton label="Pause" icon="pause" onPress={pause} {...mainButtonColors} />
      ) : (
        <IconButton label="Play" icon="play" onPress={resume} {...mainButtonColors} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: SPACING.medium,
    boxShadow: FLOATING_SHADOW,
  },
  listen: { width: 52, height: 52 },
  player: {
    left: SPACING.medium,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  status: { flex: 1, gap: 2 },
  label: { fontSize: 15 },
  rate: { alignItems: 'center', justifyContent: 'center' },
});
