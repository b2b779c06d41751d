import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { SPACING } from '../../../constants/theme.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
import { useReadingStyle } from '../../../utils/hooks/useReadingStyle.js';

export function RunePoemList({ stanzas }) {
  const openTarget = useOpenTarget();
  const readingStyle = useReadingStyle();
  if (stanzas.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading>In the rune poems</SectionHeading>
      {stanzas.map(({ id, citation, body }) => (
        <Card
          key={id}
          label={`${citation}, ${body}`}
          accessibilityHint="Opens the poem"
          onPress={() => openTarget({ targetType: 'passage', targetId: id })}
          style={styles.stanza}
        >
          <AppText preset="overline" color="accent">
            {citation}
          </AppText>
          <AppText preset="subtitle" style={readingStyle}>
            {body}
          </AppText>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ stanza: { gap: SPACING.tiny } });
