import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { IconButton } from '../../../components/IconButton.js';
import { RuneText } from '../../../components/RuneText.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme.js';
import { getRuneFontSize } from '../../../utils/runes/getRuneFontSize.js';
import { SpelledRunes } from '../SpelledRunes.js';

const WRITING_NOTE = 'This writes sounds. It does not translate.';
const READING_NOTE = 'This reads sounds. It does not translate.';

function Output({ translation: { isReading, script, output } }) {
  const size = getRuneFontSize(output);
  if (output === '') {
    return (
      <View style={styles.placeholder}>
        <RuneText aria-hidden size={30} color="textSecondary" style={styles.sample}>
          {RUNE_SCRIPTS[script].sample}
        </RuneText>
        <AppText preset="subtitle" color="textSecondary" align="center">
          Your runes will appear here
        </AppText>
      </View>
    );
  }
  return isReading ? (
    <RuneText selectable size={size} color="textPrimary" align="center">
      {output}
    </RuneText>
  ) : (
    <SpelledRunes selectable script={script} size={size}>
      {output}
    </SpelledRunes>
  );
}

export function TranslationCard({ translation, onClear }) {
  const { isReading, script, scriptName, output } = translation;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText preset="overline" color={RUNE_SCRIPTS[script].color} style={styles.title}>
          {isReading ? `Read from ${scriptName}` : scriptName}
        </AppText>
        {output !== '' && (
          <IconButton
            label="Clear text"
            icon="close"
            size={20}
            color="textSecondary"
            onPress={onClear}
          />
        )}
      </View>
      <View style={styles.output}>
        <Output translation={translation} />
      </View>
      <AppText preset="small" color="textSecondary" align="center">
        {isReading ? READING_NOTE : WRITING_NOTE}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -SPACING.medium,
  },
  title: { flex: 1, paddingVertical: SPACING.small },
  output: { justifyContent: 'center', minHeight: 84, marginBottom: SPACING.medium },
  placeholder: { alignItems: 'center', gap: SPACING.tiny },
  sample: { opacity: 0.5 },
});
