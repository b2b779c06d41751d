import { StyleSheet } from 'react-native';

import { ProgressRow } from './ProgressRow.js';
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
import {
  QUIZ_QUESTION_COUNT,
  QUIZ_TOPIC_DETAILS,
  QUIZ_TOPIC_LABELS,
} from '../../constants/quiz.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';
import { XP_RULES } from '../../constants/xp.js';
import { getProgress } from '../../utils/database/progressQueries.js';
import { useRuntimeQuery } from '../../utils/hooks/useQuery.js';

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

function QuizScores({ quizResults }) {
  return Object.entries(QUIZ_TOPIC_LABELS).map(([topic, label]) => {
    const result = quizResults.find((item) => item.topic === topic);
    const { emblem, color } = QUIZ_TOPIC_DETAILS[topic];
    const value = result
      ? `${result.bestCount}/${QUIZ_QUESTION_COUNT} · ${result.attemptCount} played`
      : 'Not played';
    return (
      <ProgressRow
        key={topic}
        emblem={emblem}
        color={color}
        label={label}
        value={value}
        progress={(result?.bestCount ?? 0) / QUIZ_QUESTION_COUNT}
      />
    );
  });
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
  const { pointsByReason, works, quizResults } = query.data;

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
          <QuizScores quizResults={quizResults} />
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
