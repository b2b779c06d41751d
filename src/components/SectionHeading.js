import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { SPACING } from '../constants/theme.js';
import { useSetting } from '../utils/hooks/useSetting.js';

const MIN_FONT_SIZE = 21;

/** trailing is an element at the right, such as a ProvenanceLabel or a count. */
export function SectionHeading({ children, trailing, style }) {
  // A heading stays larger than the paragraphs under it at every reading size.
  const fontSize = Math.max(MIN_FONT_SIZE, useSetting('readingFontSize') + 2);
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        preset="heading"
        style={[styles.heading, { fontSize, lineHeight: fontSize + 7 }]}
      >
        {children}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    marginTop: SPACING.medium,
  },
  heading: { flexShrink: 1 },
});
