import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Chip, ChipGroup } from '../../../components/Chip.js';
import { SPACING } from '../../../constants/theme.js';
import { TRANSLATOR_EXAMPLES } from '../../../constants/transliteration.js';

export function TranslatorExamples({ onSelect }) {
  return (
    <View style={styles.examples}>
      <AppText preset="overline" color="accent" align="center">
        Or start from
      </AppText>
      <ChipGroup style={styles.chips}>
        {TRANSLATOR_EXAMPLES.map((example) => (
          <Chip key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { marginTop: SPACING.small, gap: SPACING.tiny },
  chips: { justifyContent: 'center' },
});
