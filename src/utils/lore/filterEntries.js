import { normalizeSearchText } from '../search/normalizeSearchText.js';
import { tokenizeSearchText } from '../search/tokenizeSearchText.js';

const DISTINCT_INITIALS = 'ÞÆÖ';

function getInitial(title) {
  return DISTINCT_INITIALS.includes(title[0]) ? title[0] : title[0].normalize('NFD')[0];
}

function getFacetValue(entry, field) {
  return field === 'initial' ? getInitial(entry.title) : entry[field];
}

/** Returns [{ value, label, items }] in the facet's order, without the values that no entry has. */
export function groupEntries(entries, { field, labels }) {
  const itemsByValue = new Map(Object.keys(labels).map((value) => [value, []]));
  entries.forEach((entry) => itemsByValue.get(getFacetValue(entry, field)).push(entry));
  return [...itemsByValue]
    .filter(([, items]) => items.length > 0)
    .map(([value, items]) => ({ value, label: labels[value], items }));
}

/**
 * Applies selection, a value by field, one facet after another. Each facet offers only the options that
 * the earlier ones leave, and ignores a selected value that is not among them, so the result is never
 * empty. Returns { entries, filters: [{ field, allLabel, options, value }] }.
 */
export function applyFacets(entries, facets, selection) {
  let remainingEntries = entries;
  const filters = facets.map((facet) => {
    const options = groupEntries(remainingEntries, facet);
    const selectedOption = options.find(({ value }) => value === selection[facet.field]);
    remainingEntries = selectedOption?.items ?? remainingEntries;
    return { field: facet.field, allLabel: facet.allLabel, options, value: selectedOption?.value };
  });
  return { entries: remainingEntries, filters };
}

function rankMatch({ searchText, englishName }, phrase) {
  // searchText starts with the normalised title.
  if (
    searchText.startsWith(`${phrase} `) ||
    (englishName && normalizeSearchText(englishName) === phrase)
  ) {
    return 0;
  }
  if (searchText.startsWith(phrase)) {
    return 1;
  }
  return searchText.includes(` ${phrase}`) ? 2 : 3;
}

/** Returns the entries that contain every word of text, best match first, or null if text has no words. */
export function findMatchingEntries(entries, text) {
  const words = tokenizeSearchText(text);
  if (words.length === 0) {
    return null;
  }
  const phrase = words.join(' ');
  return entries
    .filter((entry) => words.every((word) => entry.searchText.includes(word)))
    .map((entry) => ({ entry, rank: rankMatch(entry, phrase) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}
