import { ScrollView, StyleSheet } from 'react-native';

import { BookCover, COVER_WIDTH } from './BookCover.js';
import { AppText } from '../../components/AppText.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Touchable } from '../../components/Touchable.js';
import { SHELF_COVERS } from '../../constants/artwork.js';
import { SPACING } from '../../constants/theme.js';
import { listWorks } from '../../utils/database/textRepository.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';

export function Shelf() {
  const query = useContentQuery(listWorks);
  const openTarget = useOpenTarget();
  if (!query.data) {
    return <QueryFallback query={query} subject="The shelf" />;
  }
  const works = Object.keys(SHELF_COVERS).map((workId) =>
    query.data.find((work) => work.id === workId),
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.books}
    >
      {works.map((work) => (
        <Touchable
          key={work.id}
          label={`${work.title}, ${work.extent}`}
          onPress={() => openTarget({ targetType: 'work', targetId: work.id })}
          style={styles.book}
        >
          <BookCover work={work} />
          <AppText isCompact preset="small" color="textSecondary">
            {work.extent}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  books: { gap: 8, paddingHorizontal: SPACING.screen },
  book: { width: COVER_WIDTH, gap: 6 },
});
