function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Matches whole names, the longest first, so that "Útgarða-Loki" never matches as "Loki". */
export function buildNamePattern(names) {
  const alternatives = [...new Set(names)]
    .sort((first, second) => second.length - first.length)
    .map(escapeRegExp);
  return new RegExp(`(?<![\\p{L}-])(${alternatives.join('|') || '(?!)'})(’s)?(?![\\p{L}-])`, 'gu');
}

/** Splits text into [{ text, entryId? }]. findEntryId(name) returns undefined to leave a name unlinked. */
export function splitAtNames(text, namePattern, findEntryId) {
  const segments = [];
  let offset = 0;
  for (const match of text.matchAll(namePattern)) {
    const entryId = findEntryId(match[1]);
    if (entryId) {
      segments.push({ text: text.slice(offset, match.index) }, { text: match[0], entryId });
      offset = match.index + match[0].length;
    }
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
