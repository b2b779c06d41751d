import { getDetails } from './queryDetails.js';

export function getEntry(contentDatabase, entryId) {
  return getDetails(contentDatabase, 'SELECT details FROM entry WHERE id = ?', [entryId]);
}

/** Lists the summaries of the given types: major entries first, then in alphabetical order. */
export function listEntries(contentDatabase, types) {
  return contentDatabase.getAllAsync(
    `SELECT id, type, category, tradition, title, english_name AS englishName, emblem, summary,
            search_text AS searchText
     FROM entry WHERE type IN (SELECT value FROM json_each(?)) ORDER BY is_major DESC, search_text`,
    [JSON.stringify(types)],
  );
}
