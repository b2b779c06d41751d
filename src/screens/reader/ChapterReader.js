import { useCallback, useState } from 'react';

import { ContentsSheet } from './ContentsSheet.js';
import { EntryPreviewSheet } from './EntryPreviewSheet.js';
import { PassageList } from './PassageList.js';
import { PassageSheet } from './PassageSheet.js';
import { SpeechBar } from './SpeechBar.js';
import { TextSizeSheet } from './TextSizeSheet.js';
import { useReadingProgress } from './useReadingProgress.js';
import { FavouriteButton } from '../../components/FavouriteButton.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useSetting } from '../../utils/hooks/useSetting.js';
import { useSpeech } from '../../utils/hooks/useSpeech.js';

function getSpokenText({ speaker, body }) {
  return [speaker, body].filter(Boolean).join(' ').replace(/\n/g, ' ');
}

export function ChapterReader({ chapter, initialIndex, targetPassageId, isLookup }) {
  const fontSize = useSetting('readingFontSize');
  const openTarget = useOpenTarget();
  const speech = useSpeech(chapter.id);
  const { getCurrentIndex, setCurrentIndex, markChapterRead } = useReadingProgress({
    chapter,
    initialIndex,
    isLookup,
  });
  const [sheet, setSheet] = useState(null);

  const closeSheet = () => setSheet(null);
  const openPassageSheet = useCallback(
    (passageIndex) => setSheet({ name: 'passage', passageIndex }),
    [],
  );
  const openEntrySheet = useCallback((entryId) => setSheet({ name: 'entry', entryId }), []);

  // iOS cannot replace one sheet with another, so a name in the passage sheet opens the entry itself.
  function openEntry(entryId) {
    closeSheet();
    openTarget({ targetType: 'entry', targetId: entryId });
  }

  function listenFrom(passageIndex) {
    closeSheet();
    speech.play(chapter.passages.map(getSpokenText), passageIndex, markChapterRead);
  }

  const actions = (
    <>
      <IconButton label="Contents" icon="list" onPress={() => setSheet({ name: 'contents' })} />
      <IconButton label="Text size" icon="text" onPress={() => setSheet({ name: 'textSize' })} />
      <FavouriteButton
        target={{
          targetType: 'chapter',
          targetId: chapter.id,
          label: `${chapter.workTitle}: ${chapter.heading}`,
        }}
      />
    </>
  );

  return (
    <Screen title={chapter.workTitle} actions={actions}>
      {/* A new text size changes every row's height, so the list starts again at the current passage. */}
      <PassageList
        key={fontSize}
        chapter={chapter}
        targetPassageId={targetPassageId}
        getInitialIndex={getCurrentIndex}
        onChangePosition={setCurrentIndex}
        onReachEnd={markChapterRead}
        onPressPassage={openPassageSheet}
        onPressName={openEntrySheet}
      />
      <SpeechBar
        chapter={chapter}
        onListen={() => listenFrom(getCurrentIndex())}
        onStop={speech.stop}
      />
      {sheet?.name === 'contents' && <ContentsSheet chapter={chapter} onClose={closeSheet} />}
      {sheet?.name === 'textSize' && <TextSizeSheet onClose={closeSheet} />}
      {sheet?.name === 'entry' && (
        <EntryPreviewSheet entryId={sheet.entryId} onClose={closeSheet} />
      )}
      {sheet?.name === 'passage' && (
        <PassageSheet
          passage={chapter.passages[sheet.passageIndex]}
          onListen={() => listenFrom(sheet.passageIndex)}
          onPressName={openEntry}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
