import { useCallback } from 'react';

import { Glow } from '../../components/artwork/Glow.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { QUIZ_TOPIC_LABELS } from '../../constants/quiz.js';
import { createQuizAttempt } from '../../utils/database/quizRepository.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { QuizQuestions } from './QuizQuestions.js';
import { QuizResults } from './QuizResults.js';
import { useAttemptResult } from './useAttemptResult.js';

function QuizAttempt({ attempt, onRestart }) {
  const { result, finishAttempt } = useAttemptResult(attempt);
  return result ? (
    <QuizResults
      questions={attempt.questions}
      result={result}
      onRetrySave={() => finishAttempt(result.answers)}
      onRestart={onRestart}
    />
  ) : (
    <QuizQuestions attempt={attempt} onFinish={finishAttempt} />
  );
}

export function QuizAttemptScreen({ route }) {
  const { topic } = route.params;
  const runtime = useRuntime();
  // useRuntimeQuery would draw new questions on every write and every return to this screen.
  const query = useContentQuery(
    useCallback(() => createQuizAttempt(runtime, topic), [runtime, topic]),
  );
  const attempt = query.data;
  return (
    <Screen title={`${QUIZ_TOPIC_LABELS[topic]} quiz`} backdrop={<Glow centerY={200} />}>
      {attempt ? (
        <QuizAttempt key={attempt.id} attempt={attempt} onRestart={query.reload} />
      ) : (
        <QueryFallback query={query} subject="The quiz" />
      )}
    </Screen>
  );
}
