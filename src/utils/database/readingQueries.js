// Queries that combine the texts with the user's reading. Each takes the runtime.
import { listReadingPositions } from './readingPositionRepository.js';
import { getChapter, getPassage, getWork, listChapters, listWorks } from './textRepository.js';
import { listReadChapterIds } from './xpRepository.js';

function isPartOfWork(id, workId) {
  return id.startsWith(`${workId}/`);
}

/** Returns the passage last read, in workId if that is given, or null. */
export async function getLastReadPassage({ contentDatabase, userDatabase }, workId) {
  const positions = await listReadingPositions(userDatabase);
  const position = positions.find(({ passageId }) => !workId || isPartOfWork(passageId, workId));
  return position ? getPassage(contentDatabase, position.passageId) : null;
}

/** Returns the chapter and the index to open it at: params.passageId, or else the stored position. */
export async function loadChapterPosition(runtime, params) {
  const chapter = await getChapter(runtime.contentDatabase, params);
  if (!chapter) {
    return null;
  }
  const passageId = params.passageId ?? (await getLastReadPassage(runtime, chapter.workId))?.id;
  const passageIndex = chapter.passages.findIndex((passage) => passage.id === passageId);
  return { chapter, initialIndex: Math.max(passageIndex, 0) };
}

export async function getWorkWithProgress(runtime, workId) {
  const [work, readChapterIds, lastReadPassage] = await Promise.all([
    getWork(runtime.contentDatabase, workId),
    listReadChapterIds(runtime.userDatabase),
    getLastReadPassage(runtime, workId),
  ]);
  const markRead = (chapter) => ({ ...chapter, isRead: readChapterIds.includes(chapter.id) });
  return work && { ...work, chapters: work.chapters.map(markRead), lastReadPassage };
}

/** Lists each top-level work with its readCount and chapterCount, the longest first. */
export async function listWorkProgress({ contentDatabase, userDatabase }) {
  const [works, readChapterIds] = await Promise.all([
    listWorks(contentDatabase),
    listReadChapterIds(userDatabase),
  ]);
  const workProgress = await Promise.all(
    works
      .filter((work) => !work.collectionId)
      .map(async (work) => {
        const chapters = await listChapters(contentDatabase, work.id);
        const readCount = chapters.filter((chapter) => readChapterIds.includes(chapter.id)).length;
        return { ...work, readCount, chapterCount: chapters.length };
      }),
  );
  return workProgress.sort((first, second) => second.chapterCount - first.chapterCount);
}
