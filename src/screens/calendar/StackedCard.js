import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/theme.js';

/** A Card whose children are spaced evenly. */
export function StackedCard(props) {
  return <Card style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingVertical: SPACING.medium },
});
