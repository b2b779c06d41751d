import { compileProse } from './compileProse.js';

export function compileRune({ data, location }, resolver) {
  const { poemPassageIds = [], relatedRuneIds = [], linkedIds = [], ...fields } = data;
  const linkedEntries = linkedIds.map((entryId) => resolver.resolveEntry(entryId, location));
  const history = compileProse(data.history, {
    resolver,
    location,
    linkedEntries,
    ownTitle: data.name,
  });
  const meaning = compileProse(data.meaning, { resolver, location });
  return {
    altNames: [],
    ...fields,
    history: history.plainText,
    historyParagraphs: history.paragraphs,
    meaning: meaning.plainText,
    meaningParagraphs: meaning.paragraphs,
    poemStanzas: poemPassageIds.map((passageId) => resolver.resolvePassage(passageId, location)),
    relatedRunes: relatedRuneIds.map((runeId) => resolver.resolveRune(runeId, location)),
    linkedEntries,
  };
}
