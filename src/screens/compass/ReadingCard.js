import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { ElderRuneGlyph } from '../../components/artwork/ElderRuneGlyph.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useReadingStyle } from '../../utils/hooks/useReadingStyle.js';

/** reading is from buildReadings. Its heading opens the rune. badge is a short text beside the heading. */
export function ReadingCard({ reading, badge }) {
  const { runeId, isReversed, position, title, keywords, text } = reading;
  const readingStyle = useReadingStyle();
  const openTarget = useOpenTarget();
  return (
    <Card style={styles.card}>
      <Touchable
        label={[position, title, keywords, badge].filter(Boolean).join(', ')}
        accessibilityHint="Opens the rune"
        onPress={() => openTarget({ targetType: 'rune', targetId: runeId })}
        style={styles.header}
      >
        <ElderRuneGlyph runeId={runeId} isReversed={isReversed} size={42} />
        <View style={styles.titles}>
          {position && (
            <AppText preset="overline" color="accent">
              {position}
            </AppText>
          )}
          <AppText preset="heading">{title}</AppText>
          <AppText preset="subtitle" color="textSecondary">
            {keywords}
          </AppText>
        </View>
        {badge && (
          <AppText isCompact preset="label" color="accent">
            {badge}
          </AppText>
        )}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      <AppText preset="reading" style={readingStyle}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  titles: { flex: 1 },
});
