import { assert, integer, property } from 'fast-check';

import { selectQuestionIds } from '../../../src/utils/quiz/selectQuestionIds.js';
import { createFakeRandom } from '../../fakes/random.js';

function buildPool(questionCount, { topicCount = 1, subjectCount = questionCount } = {}) {
  return Array.from({ length: questionCount }, (_, index) => ({
    id: index,
    topic: index % topicCount,
    subjectId: index % subjectCount,
  }));
}

function selectWithSeed(pool, history, seed) {
  return selectQuestionIds(pool, history, createFakeRandom(seed).getRandomNumber);
}

test('selects ten distinct questions, or the whole of a smaller pool', () => {
  assert(
    property(
      integer({ min: 0, max: 60 }),
      integer({ min: 1, max: 4 }),
      integer(),
      (poolSize, topicCount, seed) => {
        const questionIds = selectWithSeed(
          buildPool(poolSize, { topicCount, subjectCount: 3 }),
          [],
          seed,
        );
        expect(new Set(questionIds).size).toBe(Math.min(poolSize, 10));
      },
    ),
  );
});

test('asks every question before repeating one, then repeats the oldest attempt', () => {
  assert(
    property(integer(), (seed) => {
      const pool = buildPool(40, { subjectCount: 7 });
      const history = [];
      for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
        history.unshift(selectWithSeed(pool, history, seed));
      }
      expect(new Set(history.flat()).size).toBe(40);
      expect(new Set(selectWithSeed(pool, history, seed))).toEqual(new Set(history[3]));
    }),
  );
});

test('gives each of four topics two or three questions', () => {
  assert(
    property(integer(), (seed) => {
      const questionIds = selectWithSeed(buildPool(80, { topicCount: 4 }), [], seed);
      const counts = [0, 1, 2, 3].map(
        (topic) => questionIds.filter((id) => id % 4 === topic).length,
      );
      expect(counts.sort()).toEqual([2, 2, 3, 3]);
    }),
  );
});

test('avoids two questions on one subject', () => {
  assert(
    property(integer(), (seed) => {
      const questionIds = selectWithSeed(buildPool(50, { subjectCount: 10 }), [], seed);
      expect(new Set(questionIds.map((id) => id % 10)).size).toBe(10);
    }),
  );
});
