import { array, number } from 'yup';

import { YGGDRASIL_ANIMALS } from '../../../../src/constants/loreArtwork.js';
import { buildYggdrasilPaths } from '../../artwork/buildYggdrasilPaths.js';
import { defineRecord, idField, provenanceField, requiredText } from '../fields.js';

const coordinateField = number().required();

export const schema = defineRecord({
  treeEntryId: idField,
  treeTitle: requiredText,
  caption: requiredText,
  provenance: provenanceField,
  realms: array(defineRecord({ entryId: idField, x: coordinateField, y: coordinateField }))
    .required()
    .length(9),
});

export function compilePage({ treeEntryId, realms, ...fields }, { resolver, location }) {
  YGGDRASIL_ANIMALS.forEach(({ emblem }) => resolver.registerEmblem(emblem, location));
  return {
    ...fields,
    tree: resolver.resolveEntry(treeEntryId, location),
    realms: realms.map(({ entryId, x, y }) => ({
      ...resolver.resolveEntry(entryId, location),
      x,
      y,
    })),
    paths: buildYggdrasilPaths(),
  };
}
