import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Overlay } from './Overlay.js';
import { RADII, SPACING } from '../constants/theme.js';

/** Open for as long as it is mounted. actions is a list of Button props; a closing button follows them. */
export function Dialog({ artwork, title, message, actions = [], closeLabel = 'Cancel', onClose }) {
  return (
    <Overlay justifyContent="center" onClose={onClose}>
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          {artwork}
          <AppText role="heading" preset="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center" style={styles.message}>
            {message}
          </AppText>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </ScrollView>
        {/* Outside the scroll view, so that the safe choice is always visible. */}
        <Button label={closeLabel} variant="secondary" onPress={onClose} style={styles.close} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    marginBottom: SPACING.huge,
    padding: 0,
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.small, padding: SPACING.section, paddingBottom: 0 },
  close: { margin: SPACING.section, marginTop: SPACING.small },
  message: { marginBottom: SPACING.medium },
});
