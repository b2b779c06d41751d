import { useRef } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AnswerOption } from './AnswerOption.js';
import { ExplanationCard } from './ExplanationCard.js';
import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { RuneText } from '../../components/RuneText.js';
import { ScreenScrollView } from '../../components/Screen.js';
import { QUIZ_TOPIC_DETAILS } from '../../constants/quiz.js';
import { SPACING } from '../../constants/theme.js';
import { useServices } from '../../utils/hooks/useRuntime.js';

// In a shorter window, a full-size badge would push the last option out of view.
const MIN_FULL_LAYOUT_HEIGHT = 700;

/** A glyph is not announced: it illustrates the question, and its name could be the answer. */
function QuestionBadge({ topic, glyph }) {
  const hasFullLayout = useWindowDimensions().height >= MIN_FULL_LAYOUT_HEIGHT;
  const { emblem, color } = QUIZ_TOPIC_DETAILS[topic];
  if (!glyph) {
    return hasFullLayout && <EmblemBadge name={emblem} color={color} size={72} />;
  }
  const size = hasFullLayout ? 104 : 60;
  return (
    <EmblemBadge size={size}>
      <RuneText size={size * 0.6} allowFontScaling={false}>
        {glyph}
      </RuneText>
    </EmblemBadge>
  );
}

function describeOutcome(question, option) {
  return option === question.answer ? 'Correct' : `The answer is: ${question.answer}`;
}

export function QuestionView({ question, chosenAnswer, onAnswer }) {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const isAnswered = chosenAnswer !== undefined;

  function chooseOption(option) {
    onAnswer(option);
    haptics.playTick();
    AccessibilityInfo.announceForAccessibility(
      `${describeOutcome(question, option)}. ${question.explanation}`,
    );
  }

  return (
    <ScreenScrollView
      hasBottomBar
      ref={scrollViewRef}
      onContentSizeChange={() =>
        isAnswered && scrollViewRef.current.scrollToEnd({ animated: !isMotionReduced })
      }
      contentStyle={styles.content}
    >
      <View style={styles.question}>
        <QuestionBadge topic={question.topic} glyph={question.glyph} />
        <AppText role="heading" preset="heading" align="center">
          {question.question}
        </AppText>
      </View>
      {question.options.map((option, index) => (
        <AnswerOption
          key={option}
          option={option}
          index={index}
          answer={question.answer}
          chosenAnswer={chosenAnswer}
          onPress={() => chooseOption(option)}
        />
      ))}
      {isAnswered && (
        <ExplanationCard
          title={describeOutcome(question, chosenAnswer)}
          color={chosenAnswer === question.answer ? 'success' : 'textPrimary'}
          question={question}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.small, paddingBottom: SPACING.small },
  question: { alignItems: 'center', gap: SPACING.medium, paddingVertical: SPACING.medium },
});
