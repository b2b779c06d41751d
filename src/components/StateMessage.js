import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText.js';
import { SPACING } from '../constants/theme.js';

/** The centred layout that empty and error states share. children are the next steps. */
export function StateMessage({ artwork, title, message, children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {artwork}
      <AppText role="heading" preset="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.screen,
    paddingBottom: 56,
  },
  title: { marginTop: SPACING.large },
  message: { maxWidth: 340, marginBottom: SPACING.medium },
});
