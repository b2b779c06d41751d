import { listDetails } from './queryDetails.js';
import { MIXED_TOPIC, QUIZ_HISTORY_LENGTH } from '../../constants/quiz.js';
import { selectQuestionIds } from '../quiz/selectQuestionIds.js';
import { shuffleItems } from '../quiz/shuffleItems.js';

/** Resolves to [{ topic, attemptCount, bestCount }] for the topics that have a finished attempt. */
export function listQuizResults(userDatabase) {
  return userDatabase.getAllAsync(
    `SELECT topic, count(*) AS attemptCount, max(correct_count) AS bestCount
     FROM quiz_attempt GROUP BY topic ORDER BY topic`,
  );
}

/** Saving the same attempt again changes nothing, so a retry is safe. */
export function saveQuizAttempt(
  userDatabase,
  { id, topic, questionIds, correctCount },
  currentTime,
) {
  return userDatabase.write((transaction) =>
    transaction.runAsync(
      'INSERT OR IGNORE INTO quiz_attempt (id, topic, question_ids, correct_count, created_at) VALUES (?, ?, ?, ?, ?)',
      [id, topic, JSON.stringify(questionIds), correctCount, currentTime.toISOString()],
    ),
  );
}

/** Resolves to the question ids of each recent attempt, newest first. */
function listAskedQuestionIds(userDatabase) {
  return listDetails(
    userDatabase,
    'SELECT question_ids AS details FROM quiz_attempt ORDER BY created_at DESC, rowid DESC LIMIT ?',
    [QUIZ_HISTORY_LENGTH],
  );
}

export function listQuestionPool(contentDatabase, topic) {
  return contentDatabase.getAllAsync(
    "SELECT id, topic, details ->> '$.link.targetId' AS subjectId FROM quiz_question WHERE ? IN (topic, ?)",
    [topic, MIXED_TOPIC],
  );
}

/** Resolves to an unsaved attempt: { id, topic, questions }. Each question has shuffled options. */
export async function createQuizAttempt({ contentDatabase, userDatabase, services }, topic) {
  const { createId, getRandomNumber } = services.random;
  const [pool, history] = await Promise.all([
    listQuestionPool(contentDatabase, topic),
    listAskedQuestionIds(userDatabase),
  ]);
  const questions = await listDetails(
    contentDatabase,
    'SELECT details FROM json_each(?) AS selection JOIN quiz_question ON quiz_question.id = selection.value ORDER BY selection.key',
    [JSON.stringify(selectQuestionIds(pool, history, getRandomNumber))],
  );
  return {
    id: createId(),
    topic,
    questions: questions.map(({ wrongAnswers, ...question }) => ({
      ...question,
      options: shuffleItems([question.answer, ...wrongAnswers], getRandomNumber),
    })),
  };
}
