import { getDetails } from './queryDetails.js';

export function getEntry(contentDatabase, entryId) {
  return getDetails(contentDatabase, 'SELECT details FROM entry WHERE id = ?', [entryId]);
}

/** Lists summaries in alphabetical order. */
export function listEntries(contentDatabase, type) {
  return contentDatabase.getAllAsync(
    `SELECT id, type, category, tradition, title, english_name AS englishName, emblem, summary,
            is_major AS isMajor, search_text AS searchText
     FROM entry WHERE type = ? ORDER BY search_text`,
    [type],
  );
}
