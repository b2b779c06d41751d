import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { openChapter } from '../../utils/database/readingQueries.js';
import { useInitialQuery } from '../../utils/hooks/useQuery.js';
import { ChapterReader } from './ChapterReader.js';

export function ReaderScreen({ route }) {
  const query = useInitialQuery(openChapter, route.params);

  if (!query.data) {
    return (
      <Screen>
        <QueryFallback query={query} subject="This chapter" />
      </Screen>
    );
  }
  return <ChapterReader {...query.data} targetPassageId={route.params.passageId} />;
}
