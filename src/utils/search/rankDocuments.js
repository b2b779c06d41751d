import { MAX_RESULTS_PER_GROUP } from '../../constants/search.js';

// Larger than any sum of word ranks, so that "Hel" precedes every title that only contains "Hel".
const WHOLE_NAME_BONUS = 1000;

/** The index key of a complete title or alternate name. No word can start with "=". */
export function getWholeNameKey(words) {
  return `=${words.join(' ')}`;
}

function mapRanksByDocumentId(postings) {
  const ranks = new Map();
  postings.forEach((documentIds, rank) =>
    documentIds.forEach((documentId) => ranks.set(documentId, rank)),
  );
  return ranks;
}

function countDocuments(postings) {
  return postings.reduce((documentCount, documentIds) => documentCount + documentIds.length, 0);
}

/** Returns a Map from document id to the sum of its ranks, for the documents that match every word. */
function intersectPostings(wordPostings) {
  const [rarestPostings, ...otherPostings] = [...wordPostings].sort(
    (first, second) => countDocuments(first) - countDocuments(second),
  );
  let scores = mapRanksByDocumentId(rarestPostings);
  for (const postings of otherPostings) {
    const remainingScores = new Map();
    for (const [rank, documentIds] of postings.entries()) {
      for (const documentId of documentIds) {
        if (scores.has(documentId)) {
          remainingScores.set(documentId, scores.get(documentId) + rank);
        }
      }
    }
    scores = remainingScores;
  }
  return scores;
}

/**
 * Returns the best matches as [{ documentId, score }], lowest score first, with at most
 * MAX_RESULTS_PER_GROUP per group. lastDocumentIds holds the last document id of each group, ascending.
 */
export function rankDocuments({ wordPostings, wholeNamePostings, lastDocumentIds }) {
  const wholeNameRanks = mapRanksByDocumentId(wholeNamePostings);
  const matches = [];
  intersectPostings(wordPostings).forEach((wordScore, documentId) => {
    const score = wholeNameRanks.has(documentId)
      ? wholeNameRanks.get(documentId) - WHOLE_NAME_BONUS
      : wordScore;
    matches.push({ documentId, score });
  });
  matches.sort(
    (first, second) => first.score - second.score || first.documentId - second.documentId,
  );

  const resultCounts = lastDocumentIds.map(() => 0);
  return matches.filter(({ documentId }) => {
    const groupIndex = lastDocumentIds.findIndex((lastDocumentId) => documentId <= lastDocumentId);
    resultCounts[groupIndex] += 1;
    return resultCounts[groupIndex] <= MAX_RESULTS_PER_GROUP;
  });
}
