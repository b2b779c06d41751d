import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

function getSegmentColor(question, chosenAnswer) {
  if (chosenAnswer === undefined) {
    return 'border';
  }
  return chosenAnswer === question.answer ? 'success' : 'danger';
}

/** A progress bar with one segment for each question: right, wrong or still to come. */
export function AnswerTrack({ questions, answers }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Questions answered"
      aria-valuemin={0}
      aria-valuemax={questions.length}
      aria-valuenow={answers.length}
      style={styles.track}
    >
      {questions.map((question, index) => (
        <View
          key={question.id}
          style={[
            styles.segment,
            { backgroundColor: colors[getSegmentColor(question, answers[index])] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: SPACING.tiny },
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
