import { SEARCH_GROUP_LABELS } from '../../constants/search.js';

/** Groups ranked results as [{ group, results }]. The group with the best result comes first. */
export function groupSearchResults(results) {
  return Object.keys(SEARCH_GROUP_LABELS)
    .map((group) => ({ group, results: results.filter((result) => result.group === group) }))
    .filter((section) => section.results.length > 0)
    .sort((first, second) => first.results[0].score - second.results[0].score);
}
