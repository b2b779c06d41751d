import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';

/** The gap between the cards of a list. */
export function ItemSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: SPACING.small } });
