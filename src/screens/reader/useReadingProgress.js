import { useCallback, useEffect, useRef } from 'react';

import { saveReadingPosition } from '../../utils/database/readingPositionRepository.js';
import { useActionRunner } from '../../utils/hooks/useActionRunner.js';
import { useAwardXp } from '../../utils/hooks/useAwardXp.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';

// A fast scroll passes many passages, and only the last needs storing.
const SAVE_DELAY_MS = 300;

/**
 * Stores the reading position and the chapter's XP. The position is a ref, so scrolling renders nothing.
 * With isLookup, the stored position is kept until the user scrolls.
 */
export function useReadingProgress({ chapter, initialIndex, isLookup }) {
  const { userDatabase, services } = useRuntime();
  const runAction = useActionRunner();
  const awardXp = useAwardXp();
  const currentIndex = useRef(initialIndex);
  const saveTimeoutId = useRef(null);
  const isMarkedRead = useRef(false);

  const savePosition = useCallback(() => {
    const position = {
      workId: chapter.workId,
      passageId: chapter.passages[currentIndex.current].id,
    };
    runAction(
      () => saveReadingPosition(userDatabase, position, services.clock.getCurrentTime()),
      'Your place could not be saved.',
    );
  }, [chapter, runAction, services, userDatabase]);

  useEffect(() => {
    if (!isLookup) {
      savePosition();
    }
  }, [isLookup, savePosition]);

  // Leaving stores a pending position at once.
  useEffect(
    () => () => {
      if (saveTimeoutId.current !== null) {
        clearTimeout(saveTimeoutId.current);
        savePosition();
      }
    },
    [savePosition],
  );

  function setCurrentIndex(index) {
    if (index !== currentIndex.current) {
      currentIndex.current = index;
      clearTimeout(saveTimeoutId.current);
      saveTimeoutId.current = setTimeout(() => {
        saveTimeoutId.current = null;
        savePosition();
      }, SAVE_DELAY_MS);
    }
  }

  const markChapterRead = useCallback(() => {
    if (!isMarkedRead.current) {
      isMarkedRead.current = true;
      awardXp({ reason: 'chapterRead', refKey: chapter.id, message: 'Chapter read' });
    }
  }, [awardXp, chapter]);

  return { getCurrentIndex: () => currentIndex.current, setCurrentIndex, markChapterRead };
}
