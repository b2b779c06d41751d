import { listWorkProgress } from './readingQueries.js';
import { listXpByReason } from './xpRepository.js';

export async function getProgress(runtime) {
  const [xpRows, works] = await Promise.all([
    listXpByReason(runtime.userDatabase),
    listWorkProgress(runtime),
  ]);
  return {
    pointsByReason: Object.fromEntries(xpRows.map(({ reason, points }) => [reason, points])),
    works,
  };
}
