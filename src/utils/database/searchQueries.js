import { groupSearchResults } from '../search/groupSearchResults.js';
import { searchContent } from './searchRepository.js';

/** Searches the bundled content and the journal. Returns { query, sections }. */
export async function searchEverything({ contentDatabase }, query) {
  const resultLists = await Promise.all([searchContent(contentDatabase, query)]);
  return { query, sections: groupSearchResults(resultLists.flat()) };
}
