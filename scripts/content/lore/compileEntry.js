import { compileProse } from './compileProse.js';
import { EMBLEMS } from '../../../src/constants/emblems.js';

function compileStep({ passageId, ...step }, resolver, location) {
  if (!passageId) {
    return { ...step, text: step.text.trim() };
  }
  const { body, citation } = resolver.resolvePassage(passageId, location);
  return { ...step, text: body, passageId, citation };
}

export function compileEntry({ data, location }, resolver) {
  const {
    body,
    kin = [],
    ragnarokOpponentIds = [],
    linkedIds = [],
    steps = [],
    textLinks: _textLinks,
    ...fields
  } = data;
  const resolveEntry = (entryId) => resolver.resolveEntry(entryId, location);
  resolver.registerEmblem(data.emblem, location);

  const kinEntries = kin
    .filter((relative) => relative.entryId)
    .map((relative) => resolveEntry(relative.entryId));
  const ragnarokOpponents = ragnarokOpponentIds.map(resolveEntry);
  const linkedEntries = linkedIds.map(resolveEntry);
  const { paragraphs, plainText, citations } = compileProse(body, {
    resolver,
    location,
    linkedEntries: [...linkedEntries, ...kinEntries, ...ragnarokOpponents],
    ownTitle: data.title,
  });
  return {
    altNames: [],
    ...fields,
    body: plainText,
    paragraphs,
    citations,
    kin,
    ragnarokOpponents,
    linkedEntries,
    steps: steps.map((step) => compileStep(step, resolver, location)),
  };
}

/** A name record is a short form of an entry of type "name". */
export function convertNameToEntry({ data, location }) {
  const { name, gender, meaning, bearer, bearerEntryId, ...fields } = data;
  const entry = {
    ...fields,
    type: 'name',
    category: gender,
    tradition: 'norse',
    provenance: 'attested',
    title: name,
    emblem: EMBLEMS.names,
    summary: meaning,
    body: bearer ?? '',
    linkedIds: bearerEntryId ? [bearerEntryId] : [],
  };
  return { data: entry, location };
}
