import { compileProse } from './compileProse.js';

export function compileObservance({ data, location }, resolver) {
  const { linkedIds = [], ...fields } = data;
  resolver.registerEmblem(data.emblem, location);
  const linkedEntries = linkedIds.map((entryId) => resolver.resolveEntry(entryId, location));
  const { paragraphs, plainText } = compileProse(data.description, {
    resolver,
    location,
    linkedEntries,
    ownTitle: data.title,
  });
  return { altNames: [], ...fields, description: plainText, paragraphs, linkedEntries };
}
