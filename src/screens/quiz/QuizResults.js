import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AnswerTrack } from './AnswerTrack.js';
import { MissedQuestionCard } from './MissedQuestionCard.js';
import { AlertText } from '../../components/AlertText.js';
import { AppText } from '../../components/AppText.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailHeading } from '../../components/DetailHeading.js';
import { ScreenScrollView } from '../../components/Screen.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { SPACING } from '../../constants/theme.js';
import { useSetting } from '../../utils/hooks/useSetting.js';

function ScoreMedallion({ correctCount, questionCount, points }) {
  const isXpShown = !useSetting('isXpHidden') && points > 0;
  return (
    <View style={styles.score}>
      <Medallion size={188} />
      <View style={[StyleSheet.absoluteFill, styles.score]}>
        <AppText
          aria-label={`${correctCount} of ${questionCount} correct`}
          preset="title"
          color="accent"
          allowFontScaling={false}
          style={styles.count}
        >
          {`${correctCount}/${questionCount}`}
        </AppText>
        {isXpShown && <AppText isCompact preset="label">{`+${points} XP`}</AppText>}
      </View>
    </View>
  );
}

/** result comes from useAttemptResult. */
export function QuizResults({ questions, result, onRetrySave, onRestart }) {
  const navigation = useNavigation();
  const { correctCount, missedQuestions, verdict, points } = result;
  return (
    <ScreenScrollView>
      <DetailHeading
        artwork={
          <ScoreMedallion
            correctCount={correctCount}
            questionCount={questions.length}
            points={points}
          />
        }
        title={verdict.title}
        subtitle={verdict.message}
      />
      <AnswerTrack questions={questions} answers={result.answers} />
      {result.saveStatus === 'failed' && (
        <Card borderColor="danger" style={styles.failure}>
          <AlertText align="center">
            This result could not be saved. Your phone’s storage may be full.
          </AlertText>
          <Button label="Save again" variant="secondary" onPress={onRetrySave} />
        </Card>
      )}
      <View style={styles.actions}>
        <Button
          label="Play again"
          isDisabled={result.saveStatus === 'saving'}
          onPress={onRestart}
          style={styles.action}
        />
        <Button
          label="Other topics"
          variant="secondary"
          onPress={() => navigation.goBack()}
          style={styles.action}
        />
      </View>
      {missedQuestions.length > 0 && <SectionHeading>Worth another look</SectionHeading>}
      {missedQuestions.map((question) => (
        <MissedQuestionCard key={question.id} question={question} />
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', justifyContent: 'center' },
  count: { fontSize: 44, lineHeight: 52 },
  failure: { gap: SPACING.small },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, marginTop: SPACING.small },
  action: { flexGrow: 1 },
});
