import { StyleSheet } from 'react-native';

import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { ListCard } from '../../components/ListCard.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { FIRST_CHAPTER } from '../../constants/library.js';
import { getLastReadPassage } from '../../utils/database/readingQueries.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useRuntimeQuery } from '../../utils/hooks/useQuery.js';

export function ContinueReadingCard() {
  const { data: passage } = useRuntimeQuery(getLastReadPassage);
  const openTarget = useOpenTarget();
  const openChapter = (chapterId) => openTarget({ targetType: 'chapter', targetId: chapterId });

  if (!passage) {
    return (
      <ListCard
        leading={<EmblemBadge name={EMBLEMS.reading} />}
        overline="Start reading"
        title={FIRST_CHAPTER.title}
        onPress={() => openChapter(FIRST_CHAPTER.id)}
      />
    );
  }
  return (
    <ListCard
      leading={<EmblemBadge name={passage.emblem} />}
      overline="Continue reading"
      title={passage.citation}
      onPress={() => openChapter(passage.chapterId)}
    >
      <ProgressBar label="Reading progress" progress={passage.progress} style={styles.progress} />
    </ListCard>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: 6 } });
