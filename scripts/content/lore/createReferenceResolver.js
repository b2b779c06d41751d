import { createRequire } from 'node:module';

import { ContentError } from '../ContentError.js';

const gameIcons = createRequire(import.meta.url)('@iconify-json/game-icons/icons.json');

function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Resolves ids to their targets. Each function throws a ContentError at location for an unknown id. */
export function createReferenceResolver({ passages, entries, runes }) {
  const passagesById = indexById(passages);
  const entriesById = indexById(entries);
  const runesById = indexById(runes);
  const emblemPaths = new Map();

  function getTarget(targetsById, targetType, id, location) {
    if (!targetsById.has(id)) {
      throw new ContentError(location, `${targetType} "${id}" does not exist`);
    }
    return targetsById.get(id);
  }

  return {
    emblemPaths,

    resolvePassage(id, location) {
      const { citation, shortCitation, body } = getTarget(passagesById, 'passage', id, location);
      return { id, citation, shortCitation, body };
    },

    resolveEntry(id, location) {
      const { title, englishName, summary, emblem, tradition } = getTarget(
        entriesById,
        'entry',
        id,
        location,
      );
      return { id, title, englishName, summary, emblem, tradition };
    },

    resolveRune(id, location) {
      const { name, glyph, script } = getTarget(runesById, 'rune', id, location);
      return { id, name, glyph, script };
    },

    /** Resolves an id of any of the three types to a navigation target. */
    resolveLink(id, location) {
      if (passagesById.has(id)) {
        return { targetType: 'passage', targetId: id, label: passagesById.get(id).citation };
      }
      if (runesById.has(id)) {
        return { targetType: 'rune', targetId: id, label: runesById.get(id).name };
      }
      return {
        targetType: 'entry',
        targetId: id,
        label: getTarget(entriesById, 'link target', id, location).title,
      };
    },

    /** Adds the emblem's SVG path to emblemPaths. */
    registerEmblem(name, location) {
      if (!Object.hasOwn(gameIcons.icons, name)) {
        throw new ContentError(location, `emblem "${name}" does not exist in game-icons`);
      }
      const pathMatches = [...gameIcons.icons[name].body.matchAll(/ d="([^"]+)"/g)];
      if (pathMatches.length !== 1) {
        throw new ContentError(
          location,
          `emblem "${name}" must have 1 path, received ${pathMatches.length}`,
        );
      }
      emblemPaths.set(name, pathMatches[0][1]);
    },
  };
}
