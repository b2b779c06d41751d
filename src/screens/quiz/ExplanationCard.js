import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { SPACING } from '../../constants/theme.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';

/** A question's explanation and the link that proves it. children appear under the title. */
export function ExplanationCard({ title, color, question, children }) {
  const openTarget = useOpenTarget();
  const { explanation, link } = question;
  return (
    <Card style={styles.card}>
      <AppText preset="cardTitle" color={color}>
        {title}
      </AppText>
      {children}
      <AppText color="textSecondary">{explanation}</AppText>
      <ChipGroup>
        <Chip
          label={link.label}
          accessibilityLabel={`Read more: ${link.label}`}
          icon="book-outline"
          onPress={() => openTarget(link)}
        />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny, paddingTop: SPACING.medium, paddingBottom: SPACING.small },
});
