import { shuffleItems } from './shuffleItems.js';
import { QUIZ_QUESTION_COUNT } from '../../constants/quiz.js';

/** Maps each asked question id to a value from 1 (the oldest attempt) to history.length (the newest). */
function getRecencyById(history) {
  const recencyById = new Map();
  [...history].reverse().forEach((questionIds, index) => {
    questionIds.forEach((questionId) => recencyById.set(questionId, index + 1));
  });
  return recencyById;
}

/** Removes and returns the best question of queue, which is sorted by recency. */
function dequeueQuestion(queue, selection) {
  const newSubjectIndex = queue.findIndex(
    ({ recency, subjectId }) =>
      recency === queue[0].recency &&
      selection.every((question) => question.subjectId !== subjectId),
  );
  return queue.splice(Math.max(newSubjectIndex, 0), 1)[0];
}

/**
 * Chooses the questions of one attempt, in random order. pool is [{ id, topic, subjectId }]; history
 * holds the question ids of earlier attempts, newest first. Topics are used round-robin. Within a topic, the
 * question asked longest ago wins, and then one on a new subject, because a question's explanation
 * can reveal the answer to another on the same subject.
 */
export function selectQuestionIds(pool, history, getRandomNumber) {
  const recencyById = getRecencyById(history);
  const candidates = shuffleItems(pool, getRandomNumber)
    .map((question) => ({ ...question, recency: recencyById.get(question.id) ?? 0 }))
    .sort((first, second) => first.recency - second.recency);
  const topics = [...new Set(candidates.map((question) => question.topic))];
  const queues = topics.map((topic) => candidates.filter((question) => question.topic === topic));

  const selection = [];
  while (selection.length < Math.min(QUIZ_QUESTION_COUNT, pool.length)) {
    const queue = queues.shift();
    selection.push(dequeueQuestion(queue, selection));
    if (queue.length > 0) {
      queues.push(queue);
    }
  }
  return shuffleItems(selection, getRandomNumber).map((question) => question.id);
}
