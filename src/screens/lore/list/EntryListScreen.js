import { EntryList } from './EntryList.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen } from '../../../components/Screen.js';
import { ENTRY_SECTIONS } from '../../../constants/entries.js';
import { listEntries } from '../../../utils/database/entryRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';

export function EntryListScreen({ route }) {
  const section = ENTRY_SECTIONS[route.params.section];
  const query = useContentQuery(listEntries, section.types);
  return (
    <Screen title={section.title}>
      {query.data ? (
        <EntryList section={section} entries={query.data} />
      ) : (
        <QueryFallback query={query} subject="This section" />
      )}
    </Screen>
  );
}
