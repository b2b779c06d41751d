import { getPassage } from './textRepository.js';
import { listReferenceIds, parseReference } from '../search/parseReference.js';
import { promotePhrases } from '../search/promotePhrases.js';
import { getWholeNameKey, rankDocuments } from '../search/rankDocuments.js';
import { tokenizeSearchText } from '../search/tokenizeSearchText.js';

async function findMatches(contentDatabase, words) {
  const wholeNameKey = getWholeNameKey(words);
  const [prefixRows, groupRows] = await Promise.all([
    contentDatabase.getAllAsync(
      'SELECT prefix, postings FROM search_prefix WHERE prefix IN (SELECT value FROM json_each(?))',
      [JSON.stringify([wholeNameKey, ...words])],
    ),
    contentDatabase.getAllAsync('SELECT last_document_id AS id FROM search_group ORDER BY rowid'),
  ]);
  const getPostings = (key) =>
    JSON.parse(prefixRows.find((row) => row.prefix === key)?.postings ?? '[]');
  return rankDocuments({
    wordPostings: [...new Set(words)].map(getPostings),
    wholeNamePostings: getPostings(wholeNameKey),
    lastDocumentIds: groupRows.map((row) => row.id),
  });
}

async function searchWords(contentDatabase, words) {
  const matches = await findMatches(contentDatabase, words);
  // One aggregated row crosses from SQLite to JavaScript much faster than 250 separate ones.
  const { documents } = await contentDatabase.getFirstAsync(
    `SELECT '{' || coalesce(group_concat('"' || id || '":' || details), '') || '}' AS documents
     FROM search_document WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(matches.map((match) => match.documentId))],
  );
  const documentsById = JSON.parse(documents);
  const results = matches.map(({ documentId, score }) =>
    Object.assign(documentsById[documentId], { score }),
  );
  return promotePhrases(results, words);
}

/** If nothing matches, it tries again without each final s, for "thors hammer". */
async function searchWordsOrSingulars(contentDatabase, words) {
  const results = await searchWords(contentDatabase, words);
  const singulars = words.map((word) => word.replace(/(...)s$/, '$1'));
  const shouldRetry = results.length === 0 && singulars.join() !== words.join();
  return shouldRetry ? searchWords(contentDatabase, singulars) : results;
}

/** Resolves words such as ["hav", "77"] or ["gylfaginning", "21", "3"] to the passages they cite. */
async function searchReference(contentDatabase, words) {
  const reference = parseReference(words);
  if (!reference) {
    return [];
  }
  const { titleWords, numbers } = reference;
  // The words hold only letters and digits, so they contain no GLOB wildcard.
  const titleMatches = await contentDatabase.getAllAsync(
    `SELECT work_id AS workId FROM work_name WHERE name GLOB ?
     GROUP BY work_id ORDER BY min(rank), min(length(name))`,
    [`${titleWords.join('* ')}*`],
  );
  const passages = await Promise.all(
    titleMatches.map(async ({ workId }) => {
      const candidates = await Promise.all(
        listReferenceIds(workId, numbers).map((passageId) =>
          getPassage(contentDatabase, passageId),
        ),
      );
      return candidates.find(Boolean);
    }),
  );
  return passages.filter(Boolean).map(({ id, citation, body, emblem }) => ({
    group: 'reference',
    targetType: 'passage',
    targetId: id,
    title: citation,
    body,
    emblem,
    score: -Infinity,
  }));
}

/** Returns [{ group, targetType, targetId, title, subtitle, emblem, glyph, body, score }], best first. */
export async function searchContent(contentDatabase, query) {
  const words = tokenizeSearchText(query);
  if (words.length === 0) {
    return [];
  }
  const resultLists = await Promise.all([
    searchReference(contentDatabase, words),
    searchWordsOrSingulars(contentDatabase, words),
  ]);
  return resultLists.flat();
}
