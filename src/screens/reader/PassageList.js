import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ChapterEnd } from './ChapterEnd.js';
import { PassageRow } from './PassageRow.js';
import { usePassageScroll } from './usePassageScroll.js';
import { DetailHeading } from '../../components/DetailHeading.js';
import { SPACING } from '../../constants/theme.js';
import { listFavouriteIds } from '../../utils/database/favouriteRepository.js';
import { useUserQuery } from '../../utils/hooks/useQuery.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';

function useFollowSpeech(chapterId, scrollToPassage) {
  const { speechStore } = useRuntime();
  const isMotionReduced = useReducedMotion();
  useEffect(
    () =>
      speechStore.subscribe((state, previousState) => {
        if (state.ownerId === chapterId && state.index !== previousState.index) {
          scrollToPassage(state.index, !isMotionReduced);
        }
      }),
    [chapterId, isMotionReduced, scrollToPassage, speechStore],
  );
}

/**
 * Every passage is mounted, since no chapter has more than about 80. FlashList 2.0 overlaps rows of
 * unequal height when it opens at an index, and opening at a passage must be exact.
 */
export function PassageList({
  chapter,
  targetPassageId,
  getInitialIndex,
  onChangePosition,
  onReachEnd,
  onPressPassage,
  onPressName,
}) {
  const passageCount = chapter.passages.length;
  const [initialIndex] = useState(getInitialIndex);
  const { data: starredIds = [] } = useUserQuery(listFavouriteIds, 'passage');
  const { scrollViewRef, isMeasured, setBlockHeight, scrollToPassage, trackScroll, trackViewport } =
    usePassageScroll({ passageCount, initialIndex, onChangePosition, onReachEnd });
  useFollowSpeech(chapter.id, scrollToPassage);

  const getBlockProps = (blockIndex) => ({
    testID: 'reader-block',
    onLayout: (event) => setBlockHeight(blockIndex, event.nativeEvent.layout.height),
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="passage-list"
      scrollEventThrottle={16}
      onScroll={trackScroll}
      onLayout={trackViewport}
      style={!isMeasured && initialIndex > 0 && styles.hidden}
    >
      <View {...getBlockProps(0)} style={styles.heading}>
        <DetailHeading overline={chapter.label} title={chapter.heading} />
      </View>
      {chapter.passages.map((passage, index) => (
        <View key={passage.id} {...getBlockProps(index + 1)}>
          <PassageRow
            passage={passage}
            index={index}
            chapterId={chapter.id}
            isStarred={starredIds.includes(passage.id)}
            isTarget={passage.id === targetPassageId}
            onPress={onPressPassage}
            onPressName={onPressName}
          />
        </View>
      ))}
      <View {...getBlockProps(passageCount + 1)}>
        <ChapterEnd chapter={chapter} onFinish={onReachEnd} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  heading: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.tiny,
  },
});
