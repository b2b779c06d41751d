import { useCallback, useEffect, useRef, useState } from 'react';

// A scroll shorter than this is an adjustment by the system, not the user moving on.
const MIN_SCROLL_DISTANCE = 24;
// A passage of which less than this remains on screen no longer counts as the current one.
const MIN_VISIBLE_HEIGHT = 48;

function sumHeights(heights, count) {
  return heights.slice(0, count).reduce((total, height) => total + height, 0);
}

/**
 * Scrolls to, and tracks, the passages of a ScrollView whose children report their heights through
 * setBlockHeight. Block 0 is the heading, blocks 1 to passageCount the passages, and the last is the end.
 */
export function usePassageScroll({ passageCount, initialIndex, onChangePosition, onReachEnd }) {
  const scrollViewRef = useRef(null);
  const layout = useRef({
    blockHeights: [],
    viewportHeight: 0,
    initialOffset: null,
    hasMoved: false,
  });
  const [isMeasured, setIsMeasured] = useState(false);

  const checkMeasurements = useCallback(() => {
    const { blockHeights, viewportHeight } = layout.current;
    if (viewportHeight > 0 && blockHeights.filter(Boolean).length === passageCount + 2) {
      setIsMeasured(true);
    }
  }, [passageCount]);

  const setBlockHeight = useCallback(
    (blockIndex, height) => {
      // A screen that is hidden under another can report a height of 0.
      layout.current.blockHeights[blockIndex] = height || layout.current.blockHeights[blockIndex];
      checkMeasurements();
    },
    [checkMeasurements],
  );

  const scrollToPassage = useCallback((index, animated) => {
    const { blockHeights, viewportHeight } = layout.current;
    const maxOffset = Math.max(sumHeights(blockHeights) - viewportHeight, 0);
    const y = index === 0 ? 0 : Math.min(sumHeights(blockHeights, index + 1), maxOffset);
    scrollViewRef.current.scrollTo({ y, animated });
    return y;
  }, []);

  const checkEnd = useCallback(
    (offset) => {
      const { blockHeights, viewportHeight } = layout.current;
      if (
        offset + viewportHeight >=
        sumHeights(blockHeights, passageCount + 1) + MIN_VISIBLE_HEIGHT
      ) {
        onReachEnd();
      }
    },
    [onReachEnd, passageCount],
  );

  useEffect(() => {
    if (isMeasured && layout.current.initialOffset === null) {
      layout.current.initialOffset = scrollToPassage(initialIndex, false);
      // A chapter that fits on one screen cannot be scrolled to its end.
      if (initialIndex === 0) {
        checkEnd(0);
      }
    }
  }, [checkEnd, initialIndex, isMeasured, scrollToPassage]);

  function findPassageAt(offset) {
    let index = 0;
    let bottom = sumHeights(layout.current.blockHeights, 2);
    while (index < passageCount - 1 && bottom < offset + MIN_VISIBLE_HEIGHT) {
      index += 1;
      bottom += layout.current.blockHeights[index + 1];
    }
    return index;
  }

  function trackScroll({ nativeEvent: { contentOffset } }) {
    const { initialOffset } = layout.current;
    layout.current.hasMoved ||=
      initialOffset !== null && Math.abs(contentOffset.y - initialOffset) > MIN_SCROLL_DISTANCE;
    if (layout.current.hasMoved) {
      onChangePosition(findPassageAt(contentOffset.y));
      checkEnd(contentOffset.y);
    }
  }

  function trackViewport({ nativeEvent }) {
    layout.current.viewportHeight = nativeEvent.layout.height;
    checkMeasurements();
  }

  return { scrollViewRef, isMeasured, setBlockHeight, scrollToPassage, trackScroll, trackViewport };
}
