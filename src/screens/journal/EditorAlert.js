import { StyleSheet } from 'react-native';

import { AlertText } from '../../components/AlertText.js';
import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/theme.js';

/** An error message under the editor's header, where the keyboard cannot cover it. children is the recovery action. */
export function EditorAlert({ message, children }) {
  return (
    <Card borderColor="danger" style={styles.card}>
      <AlertText isCompact preset="caption" style={styles.message}>
        {message}
      </AlertText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginHorizontal: SPACING.screen,
    marginBottom: SPACING.small,
    padding: SPACING.medium,
  },
  message: { flex: 1 },
});
