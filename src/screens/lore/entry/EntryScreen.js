import { EntryReferences } from './EntryReferences.js';
import { LoreArticle } from './LoreArticle.js';
import { NameArticle } from './NameArticle.js';
import { Glow } from '../../../components/artwork/Glow.js';
import { FavouriteButton } from '../../../components/FavouriteButton.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { SpeechButton } from '../../../components/SpeechButton.js';
import { getEntry } from '../../../utils/database/entryRepository.js';
import { useHeaderTitle } from '../../../utils/hooks/useHeaderTitle.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { listSpokenTexts } from '../../../utils/lore/describeEntry.js';
import { PracticeArticle } from '../practice/PracticeArticle.js';

const ARTICLES_BY_TYPE = {
  name: NameArticle,
  meditation: PracticeArticle,
  prayer: PracticeArticle,
};

function EntryFrame({ entry, children }) {
  const { headerTitle, scrollProps } = useHeaderTitle(entry.title);
  const actions = (
    <>
      <SpeechButton texts={listSpokenTexts(entry)} />
      <FavouriteButton target={{ targetType: 'entry', targetId: entry.id, label: entry.title }} />
    </>
  );
  return (
    <Screen title={headerTitle} actions={actions} backdrop={<Glow />}>
      <ScreenScrollView {...scrollProps}>{children}</ScreenScrollView>
    </Screen>
  );
}

export function EntryScreen({ route }) {
  const query = useContentQuery(getEntry, route.params.entryId);
  const entry = query.data;

  if (!entry) {
    return (
      <Screen>
        <QueryFallback query={query} subject="This entry" />
      </Screen>
    );
  }
  const Article = ARTICLES_BY_TYPE[entry.type] ?? LoreArticle;
  return (
    <EntryFrame entry={entry}>
      <Article entry={entry} />
      <EntryReferences entry={entry} />
    </EntryFrame>
  );
}
