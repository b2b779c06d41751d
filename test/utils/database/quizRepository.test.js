import { QUIZ_TOPICS } from '../../../src/constants/lore.js';
import {
  createQuizAttempt,
  listQuizResults,
  saveQuizAttempt,
} from '../../../src/utils/database/quizRepository.js';
import { createFakeRandom } from '../../fakes/random.js';
import { getContentDatabase, openEmptyUserDatabase } from '../../support/databases.js';

async function drawQuestions(topic, attemptCount) {
  const runtime = {
    contentDatabase: getContentDatabase(),
    userDatabase: await openEmptyUserDatabase(),
    services: { random: createFakeRandom() },
  };
  const attempts = await Promise.all(
    Array.from({ length: attemptCount }, () => createQuizAttempt(runtime, topic)),
  );
  return attempts.flatMap((attempt) => attempt.questions);
}

function getHitRate(questions, guessAnswer) {
  return (
    questions.filter((question) => guessAnswer(question.options) === question.answer).length /
    questions.length
  );
}

test.each(QUIZ_TOPICS)('draws ten questions from the %s pool', async (topic) => {
  const questions = await drawQuestions(topic, 1);

  expect(questions.map((question) => question.topic)).toEqual(Array(10).fill(topic));
});

test('puts the right answer at each index about equally often', async () => {
  const questions = await drawQuestions('mixed', 200);

  for (const index of [0, 1, 2, 3]) {
    expect(getHitRate(questions, (options) => options[index])).toBeCloseTo(0.25, 1);
  }
});

test.each(QUIZ_TOPICS)(
  'gives little advantage to choosing the longest or shortest option in %s',
  async (topic) => {
    const questions = await drawQuestions(topic, 100);
    const sortByLength = (options) =>
      [...options].sort((first, second) => first.length - second.length);

    expect(getHitRate(questions, (options) => sortByLength(options)[0])).toBeLessThan(0.35);
    expect(getHitRate(questions, (options) => sortByLength(options)[3])).toBeLessThan(0.35);
  },
);

test('reports the attempt count and best score of each topic', async () => {
  const userDatabase = await openEmptyUserDatabase();
  for (const [id, topic, correctCount] of [
    ['a', 'gods', 9],
    ['b', 'gods', 4],
    ['c', 'mixed', 0],
  ]) {
    await saveQuizAttempt(userDatabase, { id, topic, questionIds: [], correctCount }, new Date(0));
  }

  expect(await listQuizResults(userDatabase)).toEqual([
    { topic: 'gods', attemptCount: 2, bestCount: 9 },
    { topic: 'mixed', attemptCount: 1, bestCount: 0 },
  ]);
});

test('repeats no question over ten saved attempts', async () => {
  const userDatabase = await openEmptyUserDatabase();
  const runtime = {
    contentDatabase: getContentDatabase(),
    userDatabase,
    services: { random: createFakeRandom() },
  };
  const askedIds = new Set();

  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
    const { id, questions } = await createQuizAttempt(runtime, 'realms');
    const questionIds = questions.map((question) => question.id);
    questionIds.forEach((questionId) => askedIds.add(questionId));
    await saveQuizAttempt(
      userDatabase,
      { id, topic: 'realms', questionIds, correctCount: 0 },
      new Date(2027, 0, attemptIndex + 1),
    );
  }

  expect(askedIds.size).toBe(100);
});
