import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';

/** Buttons side by side. Those with ACTION_STYLE share the width, and wrap when text is large. */
export function ActionRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export const ACTION_STYLE = { flexGrow: 1 };
// As tall as a Button or a TextField.
export const ICON_ACTION_STYLE = { width: 48, height: 48 };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
});
