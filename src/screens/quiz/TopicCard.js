import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { ListCard } from '../../components/ListCard.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import {
  QUIZ_QUESTION_COUNT,
  QUIZ_TOPIC_DETAILS,
  QUIZ_TOPIC_LABELS,
} from '../../constants/quiz.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';

/** result is the topic's row from listQuizResults, if it has been played. */
export function TopicCard({ topic, result }) {
  const navigation = useNavigation();
  const { emblem, color, summary } = QUIZ_TOPIC_DETAILS[topic];
  const title = QUIZ_TOPIC_LABELS[topic];
  const bestText = result && `Best ${result.bestCount}/${QUIZ_QUESTION_COUNT}`;
  return (
    <ListCard
      leading={<EmblemBadge name={emblem} color={color} size={52} />}
      title={title}
      subtitle={summary}
      label={`${title} quiz, ${bestText ?? summary}`}
      onPress={() => navigation.navigate(ROUTES.quizAttempt, { topic })}
    >
      {result && (
        <View style={styles.best}>
          <View style={styles.bar}>
            <ProgressBar
              label="Best score"
              progress={result.bestCount / QUIZ_QUESTION_COUNT}
              color={color}
            />
          </View>
          <AppText isCompact preset="small" color={color}>
            {bestText}
          </AppText>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  best: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  bar: { flex: 1 },
});
