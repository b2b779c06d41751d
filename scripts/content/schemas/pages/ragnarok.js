import { array } from 'yup';

import { DUEL_FATES } from '../../../../src/constants/entries.js';
import { RAGNAROK_EMBLEMS } from '../../../../src/constants/loreArtwork.js';
import { compileProse } from '../../lore/compileProse.js';
import {
  defineProse,
  defineRecord,
  idField,
  provenanceField,
  requiredText,
  textList,
} from '../fields.js';

const idList = textList.required().min(1);
const combatantSchema = defineRecord({
  entryId: idField,
  fate: requiredText.oneOf(Object.keys(DUEL_FATES)),
}).required();

export const schema = defineRecord({
  entryId: idField,
  provenance: provenanceField,
  subtitle: requiredText,
  linkedIds: idList,
  prelude: defineProse(30, 120),
  duels: array(
    defineRecord({
      god: combatantSchema,
      foe: combatantSchema,
      outcome: requiredText,
      passageIds: idList,
    }),
  ).required(),
  aftermath: defineProse(30, 120),
  survivorGroups: array(
    defineRecord({ entryIds: idList, text: requiredText, passageIds: idList }),
  ).required(),
});

export function compilePage(data, { resolver, location }) {
  const resolveEntry = (entryId) => resolver.resolveEntry(entryId, location);
  const resolveCombatant = ({ entryId, fate }) => ({ ...resolveEntry(entryId), fate });
  const resolveCitations = (passageIds) =>
    passageIds.map((passageId) => ({
      passageId,
      citation: resolver.resolvePassage(passageId, location).citation,
    }));
  const compileParagraphs = (source) =>
    compileProse(source, { resolver, location, linkedEntries: data.linkedIds.map(resolveEntry) })
      .paragraphs;

  Object.values(RAGNAROK_EMBLEMS).forEach((emblem) => resolver.registerEmblem(emblem, location));
  return {
    entry: resolveEntry(data.entryId),
    provenance: data.provenance,
    subtitle: data.subtitle,
    prelude: compileParagraphs(data.prelude),
    duels: data.duels.map(({ god, foe, outcome, passageIds }) => ({
      god: resolveCombatant(god),
      foe: resolveCombatant(foe),
      outcome,
      citations: resolveCitations(passageIds),
    })),
    aftermath: compileParagraphs(data.aftermath),
    survivorGroups: data.survivorGroups.map(({ entryIds, text, passageIds }) => ({
      entries: entryIds.map(resolveEntry),
      text,
      citations: resolveCitations(passageIds),
    })),
  };
}
