import { FlashList } from '@shopify/flash-list';

import { AboutTextButton } from './AboutTextButton.js';
import { TextCard } from './TextCard.js';
import { WorkHeader } from './WorkHeader.js';
import { Glow } from '../../components/artwork/Glow.js';
import { ChapterCard } from '../../components/ChapterCard.js';
import { ItemSeparator } from '../../components/ItemSeparator.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen, useContentPadding } from '../../components/Screen.js';
import { getWorkWithProgress } from '../../utils/database/readingQueries.js';
import { useHeaderTitle } from '../../utils/hooks/useHeaderTitle.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useRuntimeQuery } from '../../utils/hooks/useQuery.js';

export function WorkScreen({ route }) {
  const query = useRuntimeQuery(getWorkWithProgress, route.params.workId);
  const { headerTitle, scrollProps } = useHeaderTitle(query.data?.title);
  const openTarget = useOpenTarget();
  const contentPadding = useContentPadding();
  const work = query.data;

  if (!work) {
    return (
      <Screen>
        <QueryFallback query={query} subject="This work" />
      </Screen>
    );
  }
  const isCollection = work.texts.length > 0;

  function renderText({ item, index }) {
    const chapters = work.chapters.filter((chapter) => chapter.workId === item.id);
    return (
      <TextCard
        text={item}
        chapters={chapters}
        isFirstInGroup={item.groupName !== work.texts[index - 1]?.groupName}
      />
    );
  }

  function renderChapter({ item, index }) {
    return (
      <ChapterCard
        chapter={item}
        number={index + 1}
        isCurrent={item.id === work.lastReadPassage?.chapterId}
        onPress={() => openTarget({ targetType: 'chapter', targetId: item.id })}
      />
    );
  }

  return (
    <Screen
      title={headerTitle}
      backdrop={<Glow />}
      actions={<AboutTextButton about={work.about} />}
    >
      <FlashList
        {...scrollProps}
        data={isCollection ? work.texts : work.chapters}
        keyExtractor={(item) => item.id}
        renderItem={isCollection ? renderText : renderChapter}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={<WorkHeader work={work} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}
