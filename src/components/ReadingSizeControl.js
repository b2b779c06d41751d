import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { SPACING } from '../constants/theme.js';
import { READING_FONT_SIZES } from '../constants/typography.js';
import { useReadingStyle } from '../utils/hooks/useReadingStyle.js';
import { useUpdateSettings } from '../utils/hooks/useSetting.js';

export function ReadingSizeControl() {
  const readingStyle = useReadingStyle();
  const updateSettings = useUpdateSettings();
  const sizeIndex = READING_FONT_SIZES.indexOf(readingStyle.fontSize);

  function getStepProps(step) {
    const readingFontSize = READING_FONT_SIZES[sizeIndex + step];
    return {
      background: 'surfaceRaised',
      isDisabled: !readingFontSize,
      onPress: () => updateSettings({ readingFontSize }),
    };
  }

  return (
    <View style={styles.control}>
      <IconButton label="Smaller text" icon="remove" {...getStepProps(-1)} />
      <AppText
        preset="reading"
        align="center"
        style={[styles.sample, readingStyle]}
      >{`Text size ${sizeIndex + 1} of ${READING_FONT_SIZES.length}`}</AppText>
      <IconButton label="Larger text" icon="add" {...getStepProps(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  sample: { flex: 1 },
});
