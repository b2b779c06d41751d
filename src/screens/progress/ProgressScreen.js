import { StyleSheet } from 'react-native';

import { Emblem } from '../../components/artwork/Emblem.js';
import { Glow } from '../../components/artwork/Glow.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { LevelCard } from '../../components/LevelCard.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';
import { XP_RULES } from '../../constants/xp.js';
import { getProgress } from '../../utils/database/progressQueries.js';
import { useRuntimeQuery } from '../../utils/hooks/useQuery.js';
import { ProgressRow } from './ProgressRow.js';

function XpSources({ pointsByReason }) {
  const maxPoints = Math.max(1, ...Object.values(pointsByReason));
  return Object.entries(XP_RULES).map(([reason, { label, emblem }]) => {
    const points = pointsByReason[reason] ?? 0;
    return (
      <ProgressRow
        key={reason}
        emblem={emblem}
        color="accent"
        label={label}
        value={`${points} XP`}
        progress={points / maxPoints}
      />
    );
  });
}

function WorkProgress({ works }) {
  return works.map(({ id, emblem, title, readCount, chapterCount }) => (
    <ProgressRow
      key={id}
      emblem={emblem}
      color="norse"
      label={title}
      value={`${readCount} of ${chapterCount}`}
      progress={readCount / chapterCount}
    />
  ));
}

export function ProgressScreen({ navigation }) {
  const query = useRuntimeQuery(getProgress);
  if (!query.data) {
    return (
      <Screen title="Your progress">
        <QueryFallback query={query} subject="Your progress" />
      </Screen>
    );
  }
  const { pointsByReason, works } = query.data;

  return (
    <Screen title="Your progress" backdrop={<Glow />}>
      <ScreenScrollView>
        <Medallion size={150}>
          <Emblem name={EMBLEMS.level} size={80} />
        </Medallion>
        <LevelCard />
        <SectionHeading>Where your XP came from</SectionHeading>
        <Card style={styles.card}>
          <XpSources pointsByReason={pointsByReason} />
        </Card>
        <SectionHeading>Chapters read</SectionHeading>
        <Card style={styles.card}>
          <WorkProgress works={works} />
        </Card>
        <SectionHeading>Best quiz scores</SectionHeading>
        <Card style={styles.card}>
          <Button
            label="Take a quiz"
            variant="secondary"
            onPress={() => navigation.navigate(ROUTES.quiz)}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.large } });
