import { QuizQuestions } from './QuizQuestions.js';
import { QuizResults } from './QuizResults.js';
import { useAttemptResult } from './useAttemptResult.js';
import { Glow } from '../../components/artwork/Glow.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { QUIZ_TOPIC_LABELS } from '../../constants/quiz.js';
import { createQuizAttempt } from '../../utils/database/quizRepository.js';
import { useInitialQuery } from '../../utils/hooks/useQuery.js';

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
  const query = useInitialQuery(createQuizAttempt, topic);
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
