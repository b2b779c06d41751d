import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement.js';

/** A card that reports a problem. children are the next step. */
export function Notice({ icon, title, message, children }) {
  useAnnouncement(title);
  return (
    <Card borderColor="accent" style={styles.card}>
      <View accessible role="alert" style={styles.row}>
        <Icon name={icon} size={28} color="accent" />
        <View style={styles.text}>
          <AppText preset="cardTitle">{title}</AppText>
          <AppText preset="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  text: { flex: 1 },
});
