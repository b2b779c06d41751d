import { useCallback, useEffect, useRef } from 'react';

import { saveReadingPosition } from '../../utils/database/readingPositionRepository.js';
import { useAwardXp } from '../../utils/hooks/useAwardXp.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { useActionRunner } from '../../utils/hooks/useToast.js';

/** Stores the reading position and the chapter's XP. The position is a ref, so scrolling renders nothing. */
export function useReadingProgress(chapter, initialIndex) {
  const { userDatabase, services } = useRuntime();
  const runAction = useActionRunner();
  const awardXp = useAwardXp();
  const currentIndex = useRef(null);

  const setCurrentIndex = useCallback(
    (index) => {
      if (index === currentIndex.current) {
        return;
      }
      currentIndex.current = index;
      const position = { workId: chapter.workId, passageId: chapter.passages[index].id };
      runAction(
        () => saveReadingPosition(userDatabase, position, services.clock.getCurrentTime()),
        'Your place could not be saved.',
      );
    },
    [chapter, runAction, services, userDatabase],
  );

  useEffect(() => setCurrentIndex(initialIndex), [initialIndex, setCurrentIndex]);

  const markChapterRead = useCallback(
    () => awardXp({ reason: 'chapterRead', refKey: chapter.id, message: 'Chapter read' }),
    [awardXp, chapter],
  );

  return {
    getCurrentIndex: () => currentIndex.current ?? initialIndex,
    setCurrentIndex,
    markChapterRead,
  };
}
