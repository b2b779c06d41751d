import { TopicCard } from './TopicCard.js';
import { Emblem } from '../../components/artwork/Emblem.js';
import { Glow } from '../../components/artwork/Glow.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { DetailHeading } from '../../components/DetailHeading.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { QUIZ_TOPIC_LABELS } from '../../constants/quiz.js';
import { listQuizResults } from '../../utils/database/quizRepository.js';
import { useUserQuery } from '../../utils/hooks/useQuery.js';

function TopicList({ results }) {
  const artwork = (
    <Medallion size={132}>
      <Emblem name={EMBLEMS.quiz} size={64} />
    </Medallion>
  );
  return (
    <ScreenScrollView>
      <DetailHeading
        artwork={artwork}
        title="Test your lore"
        subtitle="Ten questions, each with its source"
      />
      {Object.keys(QUIZ_TOPIC_LABELS).map((topic) => (
        <TopicCard
          key={topic}
          topic={topic}
          result={results.find((result) => result.topic === topic)}
        />
      ))}
    </ScreenScrollView>
  );
}

export function QuizTopicsScreen() {
  const query = useUserQuery(listQuizResults);
  return (
    <Screen title="Quiz" backdrop={<Glow />}>
      {query.data ? (
        <TopicList results={query.data} />
      ) : (
        <QueryFallback query={query} subject="The quiz" />
      )}
    </Screen>
  );
}
