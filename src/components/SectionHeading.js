import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { SPACING } from '../constants/theme.js';

/** trailing is an element at the right, such as a ProvenanceLabel or a count. */
export function SectionHeading({ children, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" preset="heading" style={styles.heading}>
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
  heading: { flexShrink: 1, fontSize: 21 },
});
