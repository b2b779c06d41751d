import { ChapterReader } from './ChapterReader.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { loadChapterPosition } from '../../utils/database/readingQueries.js';
import { useInitialQuery } from '../../utils/hooks/useQuery.js';

export function ReaderScreen({ route }) {
  const query = useInitialQuery(loadChapterPosition, route.params);

  if (!query.data) {
    return (
      <Screen>
        <QueryFallback query={query} subject="This chapter" />
      </Screen>
    );
  }
  return (
    <ChapterReader
      {...query.data}
      targetPassageId={route.params.passageId}
      isLookup={route.params.isLookup}
    />
  );
}
