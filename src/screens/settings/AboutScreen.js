import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText.js';
import { AppMark } from '../../components/artwork/AppMark.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { Glow } from '../../components/artwork/Glow.js';
import { Card } from '../../components/Card.js';
import { DetailHeading } from '../../components/DetailHeading.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { SPACING } from '../../constants/theme.js';
import { getPage } from '../../utils/database/assetRepository.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';

function AboutSection({ title, emblem, paragraphs }) {
  return (
    <Card style={styles.section}>
      <View style={styles.heading}>
        <EmblemBadge name={emblem} size={40} />
        <AppText role="heading" preset="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

export function AboutScreen() {
  const query = useContentQuery(getPage, 'about');
  return (
    <Screen backdrop={<Glow centerY={160} />}>
      {query.data ? (
        <ScreenScrollView>
          <DetailHeading
            artwork={<AppMark size={130} />}
            overline={`Version ${appConfig.expo.version}`}
            title="Runestead"
            subtitle="Old lore, kept close"
          />
          {query.data.map((section) => (
            <AboutSection key={section.title} {...section} />
          ))}
        </ScreenScrollView>
      ) : (
        <QueryFallback query={query} subject="This page" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  title: { flex: 1 },
});
