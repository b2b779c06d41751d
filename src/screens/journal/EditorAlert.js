import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/theme.js';

/** A problem shown under the editor's header, where the keyboard cannot cover it. children is its remedy. */
export function EditorAlert({ message, children }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Card borderColor="danger" style={styles.card}>
      <AppText isCompact role="alert" preset="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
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
