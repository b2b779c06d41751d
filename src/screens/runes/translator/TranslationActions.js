import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { SpeechButton } from '../../../components/SpeechButton.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { useCopyText } from '../../../utils/hooks/useCopyText.js';
import { getRuneFontSize } from '../../../utils/runes/getRuneFontSize.js';
import { ACTION_STYLE, ActionRow, ICON_ACTION_STYLE } from '../ActionRow.js';
import { ShareButton } from '../ShareButton.js';
import { SpelledRunes } from '../SpelledRunes.js';

const LONG_TEXT_LENGTH = 120;

export function TranslationActions({ translation }) {
  const copyText = useCopyText();
  const { script, scriptName, runes, latinText, output } = translation;
  return (
    <ActionRow>
      <Button
        label="Copy"
        icon="copy-outline"
        onPress={() => copyText(output)}
        style={ACTION_STYLE}
      />
      <ShareButton title="Share your runes" variant="secondary" style={ACTION_STYLE}>
        <AppText preset="overline" color={RUNE_SCRIPTS[script].color} align="center">
          {scriptName}
        </AppText>
        <SpelledRunes script={script} size={getRuneFontSize(runes)}>
          {runes}
        </SpelledRunes>
        <AppText
          preset={latinText.length > LONG_TEXT_LENGTH ? 'small' : 'subtitle'}
          color="textSecondary"
          align="center"
          style={styles.latinText}
        >
          {latinText}
        </AppText>
      </ShareButton>
      <SpeechButton texts={[latinText]} background="surfaceRaised" style={ICON_ACTION_STYLE} />
    </ActionRow>
  );
}

const styles = StyleSheet.create({ latinText: { alignSelf: 'stretch' } });
