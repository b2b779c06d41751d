import { listQuizResults } from './quizRepository.js';
import { listWorkProgress } from './readingQueries.js';
import { listXpByReason } from './xpRepository.js';

export async function getProgress(runtime) {
  const [xpRows, works, quizResults] = await Promise.all([
    listXpByReason(runtime.userDatabase),
    listWorkProgress(runtime),
    listQuizResults(runtime.userDatabase),
  ]);
  return {
    pointsByReason: Object.fromEntries(xpRows.map(({ reason, points }) => [reason, points])),
    works,
    quizResults,
  };
}
