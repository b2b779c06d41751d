import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerTrack } from './AnswerTrack.js';
import { LeaveQuizGuard } from './LeaveQuizGuard.js';
import { QuestionView } from './QuestionView.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { useContentPadding } from '../../components/Screen.js';
import { SPACING } from '../../constants/theme.js';

/** Asks the attempt's questions in turn, then calls onFinish(answers). */
export function QuizQuestions({ attempt, onFinish }) {
  const { questions } = attempt;
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState([]);
  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;

  // Two fingers can press two options before the first press has disabled them.
  function recordAnswer(option) {
    setAnswers((current) => (current.length === questionIndex ? [...current, option] : current));
  }

  return (
    <>
      <View style={styles.progress}>
        <AppText isCompact preset="overline" color="textSecondary">
          {`Question ${questionIndex + 1} of ${questions.length}`}
        </AppText>
        <AnswerTrack questions={questions} answers={answers} />
      </View>
      <QuestionView
        key={question.id}
        question={question}
        chosenAnswer={answers[questionIndex]}
        onAnswer={recordAnswer}
      />
      {/* The button stays in place, so that a double tap cannot answer the next question. */}
      <View style={[useContentPadding(), styles.footer]}>
        <Button
          label={isLastQuestion ? 'See results' : 'Next question'}
          isDisabled={answers.length === questionIndex}
          onPress={() => (isLastQuestion ? onFinish(answers) : setQuestionIndex(questionIndex + 1))}
        />
      </View>
      <LeaveQuizGuard />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.tiny, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.small },
  footer: { marginBottom: -SPACING.medium, paddingTop: SPACING.small },
});
