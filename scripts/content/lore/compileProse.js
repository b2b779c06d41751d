import { buildNamePattern, splitAtNames } from './splitAtNames.js';
import { CITATION_MARKUP } from '../schemas/fields.js';

const HEADING_PREFIX = '## ';

// Passages of one prose chapter share a label, which would otherwise appear twice running.
function isRepeatedCitation(segment, previousSegment) {
  return segment.citation !== undefined && segment.citation === previousSegment?.citation;
}

/**
 * Compiles prose with one paragraph per line and [[passage id]] citations. The first mention of each
 * of linkedEntries becomes a link. Returns { paragraphs, plainText, citations }.
 */
export function compileProse(source, { resolver, location, linkedEntries = [], ownTitle }) {
  const unlinkedIdsByTitle = new Map(linkedEntries.map((entry) => [entry.title, entry.id]));
  // An entry whose title equals ownTitle would otherwise be linked.
  unlinkedIdsByTitle.delete(ownTitle);
  const namePattern = buildNamePattern([
    ...unlinkedIdsByTitle.keys(),
    ...(ownTitle ? [ownTitle] : []),
  ]);
  const citationsById = new Map();

  function takeEntryId(title) {
    const entryId = unlinkedIdsByTitle.get(title);
    unlinkedIdsByTitle.delete(title);
    return entryId;
  }

  function compileCitation(passageId) {
    const { citation, shortCitation } = resolver.resolvePassage(passageId, location);
    citationsById.set(passageId, { passageId, citation });
    return { passageId, citation, shortCitation };
  }

  function compileParagraph(line) {
    if (line.startsWith(HEADING_PREFIX)) {
      return { heading: line.slice(HEADING_PREFIX.length) };
    }
    // split() puts the captured passage ids at the odd indexes.
    const segments = line
      .split(CITATION_MARKUP)
      .flatMap((part, index) =>
        index % 2 === 1 ? compileCitation(part) : splitAtNames(part, namePattern, takeEntryId),
      );
    return {
      segments: segments.filter(
        (segment, index) => !isRepeatedCitation(segment, segments[index - 1]),
      ),
    };
  }

  const lines = source.split('\n').filter((line) => line.trim() !== '');
  const paragraphs = lines.map(compileParagraph);
  const plainText = lines
    .map((line) => line.replace(HEADING_PREFIX, '').replace(CITATION_MARKUP, ''))
    .join('\n');
  return { paragraphs, plainText, citations: [...citationsById.values()] };
}
