import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { InterlaceDivider } from '../../components/artwork/InterlaceDivider.js';
import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/theme.js';
import { getDailyPassage } from '../../utils/database/textRepository.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';
import { useReadingStyle } from '../../utils/hooks/useReadingStyle.js';

export function DailyStanza({ localDate }) {
  const { latestData: passage } = useContentQuery(getDailyPassage, localDate);
  const openTarget = useOpenTarget();
  const readingStyle = useReadingStyle();
  if (!passage) {
    return null;
  }
  return (
    <Card
      label={`Stanza of the day, ${passage.citation}. ${passage.body}`}
      onPress={() =>
        openTarget({ targetType: 'passage', targetId: passage.id }, { isLookup: true })
      }
      style={styles.card}
    >
      <AppText preset="overline" color="accent" align="center">
        Stanza of the day
      </AppText>
      <AppText preset="reading" align="center" style={readingStyle}>
        {passage.body}
      </AppText>
      <InterlaceDivider />
      <AppText preset="smallCaps" color="textSecondary" align="center">
        {passage.citation}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.tiny } });
