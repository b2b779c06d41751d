import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DetailHeading } from '../../components/DetailHeading.js';
import { SPACING } from '../../constants/theme.js';
import { listFavouriteIds } from '../../utils/database/favouriteRepository.js';
import { useUserQuery } from '../../utils/hooks/useQuery.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { ChapterEnd } from './ChapterEnd.js';
import { PassageRow } from './PassageRow.js';

// The end is a row of its own, so that it counts only once it has been on screen.
const END_ITEM = { id: 'end', kind: 'end' };
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 12, minimumViewTime: 300 };

function useFollowSpeech(listRef, chapterId) {
  const { speechStore } = useRuntime();
  const isMotionReduced = useReducedMotion();
  useEffect(
    () =>
      speechStore.subscribe((state, previousState) => {
        if (state.ownerId === chapterId && state.index !== previousState.index) {
          listRef.current.scrollToIndex({ index: state.index, animated: !isMotionReduced });
        }
      }),
    [chapterId, isMotionReduced, listRef, speechStore],
  );
}

export function PassageList({
  chapter,
  targetPassageId,
  getInitialIndex,
  onChangePosition,
  onReachEnd,
  onPressPassage,
  onPressName,
}) {
  const listRef = useRef(null);
  const hasReportedViewableItems = useRef(false);
  const [initialIndex] = useState(getInitialIndex);
  const items = useMemo(() => [...chapter.passages, END_ITEM], [chapter]);
  const { data: starredIds = [] } = useUserQuery(listFavouriteIds, 'passage');
  useFollowSpeech(listRef, chapter.id);

  function trackViewableItems({ viewableItems }) {
    const indexes = viewableItems.map((token) => token.index);
    const isEndVisible = indexes.includes(chapter.passages.length);
    // The first report shows where the list opened. The user has not moved yet.
    const hasMoved = hasReportedViewableItems.current;
    hasReportedViewableItems.current = true;

    if (hasMoved && indexes.length > 0) {
      onChangePosition(Math.min(...indexes, chapter.passages.length - 1));
    }
    if (isEndVisible && (hasMoved || initialIndex === 0)) {
      onReachEnd();
    }
  }

  function renderItem({ item, index }) {
    if (item === END_ITEM) {
      return <ChapterEnd chapter={chapter} onFinish={onReachEnd} />;
    }
    return (
      <PassageRow
        passage={item}
        index={index}
        chapterId={chapter.id}
        isStarred={starredIds.includes(item.id)}
        isTarget={item.id === targetPassageId}
        onPress={onPressPassage}
        onPressName={onPressName}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="passage-list"
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={trackViewableItems}
      ListHeaderComponent={
        <View style={styles.heading}>
          <DetailHeading overline={chapter.label} title={chapter.heading} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.tiny,
  },
});
