import { getDayNumber } from '../calendar/localDate.js';

const WORK_COLUMNS = `work.id, collection_id AS collectionId, group_name AS groupName, title,
  english_title AS englishTitle, emblem, extent`;

// A prime above the daily_passage row count, so that every stanza is shown before any repeats.
const DAILY_PASSAGE_STRIDE = 7919;

export function listWorks(contentDatabase) {
  return contentDatabase.getAllAsync(`SELECT ${WORK_COLUMNS} FROM work ORDER BY rowid`);
}

/** A collection has texts; a text has chapters. `chapters` covers the texts of a collection too. */
export async function getWork(contentDatabase, workId) {
  const [work, texts, chapters] = await Promise.all([
    contentDatabase.getFirstAsync(
      `SELECT ${WORK_COLUMNS}, introduction, about FROM work WHERE id = ?`,
      [workId],
    ),
    contentDatabase.getAllAsync(
      `SELECT ${WORK_COLUMNS} FROM work WHERE collection_id = ? ORDER BY rowid`,
      [workId],
    ),
    listChapters(contentDatabase, workId),
  ]);
  return work && { ...work, texts, chapters };
}

export function listChapters(contentDatabase, workId) {
  return contentDatabase.getAllAsync(
    `SELECT chapter.id, work_id AS workId, label, heading
     FROM chapter JOIN work ON work.id = work_id
     WHERE ? IN (work.id, collection_id) ORDER BY chapter.rowid`,
    [workId],
  );
}

async function listPassages(contentDatabase, chapterId) {
  const rows = await contentDatabase.getAllAsync(
    `SELECT id, kind, number, label, citation, speaker, body, segments, note
     FROM passage WHERE chapter_id = ? ORDER BY rowid`,
    [chapterId],
  );
  return rows.map((row) => ({
    ...row,
    segments: row.segments ? JSON.parse(row.segments) : [{ text: row.body }],
  }));
}

export function getChapterSummary(contentDatabase, chapterId) {
  return contentDatabase.getFirstAsync(
    `SELECT chapter.id, label, heading, work_id AS workId, title AS workTitle, emblem,
            previous_chapter_id AS previousChapterId, next_chapter_id AS nextChapterId
     FROM chapter JOIN work ON work.id = work_id WHERE chapter.id = ?`,
    [chapterId],
  );
}

export function getPassage(contentDatabase, passageId) {
  return contentDatabase.getFirstAsync(
    `SELECT passage.id, chapter_id AS chapterId, work_id AS workId, citation, body, progress, emblem
     FROM passage JOIN chapter ON chapter.id = chapter_id JOIN work ON work.id = work_id
     WHERE passage.id = ?`,
    [passageId],
  );
}

/** Returns the chapter named by chapterId, or else the one that contains passageId. */
export async function getChapter(contentDatabase, { chapterId, passageId }) {
  const id = chapterId ?? (await getPassage(contentDatabase, passageId))?.chapterId;
  const chapter = id ? await getChapterSummary(contentDatabase, id) : null;
  if (!chapter) {
    return null;
  }
  const [passages, previousChapter, nextChapter] = await Promise.all([
    listPassages(contentDatabase, id),
    getChapterSummary(contentDatabase, chapter.previousChapterId),
    getChapterSummary(contentDatabase, chapter.nextChapterId),
  ]);
  return { ...chapter, passages, previousChapter, nextChapter };
}

export function listStanzas(contentDatabase, workId) {
  return contentDatabase.getAllAsync(
    `SELECT passage.id, number FROM passage JOIN chapter ON chapter.id = chapter_id
     WHERE work_id = ? AND kind = 'stanza' ORDER BY passage.rowid`,
    [workId],
  );
}

export async function getDailyPassage(contentDatabase, localDate) {
  const { passageId } = await contentDatabase.getFirstAsync(
    `SELECT passage_id AS passageId FROM daily_passage
     WHERE rowid = 1 + abs(?) % (SELECT count(*) FROM daily_passage)`,
    [getDayNumber(localDate) * DAILY_PASSAGE_STRIDE],
  );
  return getPassage(contentDatabase, passageId);
}
