import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../components/AlertText.js';
import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { SPACING } from '../../constants/theme.js';

/** children are the buttons. errorMessage is the message of the last one that failed. */
export function ActionCard({ icon, color, title, description, errorMessage, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <EmblemBadge color={color}>
          <Icon name={icon} color={color} />
        </EmblemBadge>
        <View style={styles.text}>
          <AppText role="heading" preset="cardTitle">
            {title}
          </AppText>
          <AppText preset="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
      </View>
      {errorMessage && <AlertText>{errorMessage}</AlertText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.medium, marginBottom: SPACING.tiny },
  text: { flex: 1 },
});
