import { searchNotes } from './noteRepository.js';
import { searchContent } from './searchRepository.js';
import { groupSearchResults } from '../search/groupSearchResults.js';

/** Searches the bundled content and the journal. Returns { query, sections }. */
export async function searchEverything({ contentDatabase, userDatabase }, query) {
  const resultLists = await Promise.all([
    searchContent(contentDatabase, query),
    searchNotes(userDatabase, query),
  ]);
  return { query, sections: groupSearchResults(resultLists.flat()) };
}
