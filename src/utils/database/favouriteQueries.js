import { getEntry } from './entryRepository.js';
import { listFavourites } from './favouriteRepository.js';
import { getRune } from './runeRepository.js';
import { getChapterSummary, getPassage } from './textRepository.js';
import { EMBLEMS } from '../../constants/emblems.js';

// Each resolves to { emblem or glyph, color?, excerpt?, label? }, or to null if the target no longer exists.
const TARGET_LOADERS = {
  async passage({ contentDatabase }, id) {
    const passage = await getPassage(contentDatabase, id);
    return passage && { emblem: passage.emblem, excerpt: passage.body.replace(/\n/g, ' ') };
  },
  async chapter({ contentDatabase }, id) {
    const chapter = await getChapterSummary(contentDatabase, id);
    return chapter && { emblem: chapter.emblem, excerpt: chapter.label };
  },
  async entry({ contentDatabase }, id) {
    const entry = await getEntry(contentDatabase, id);
    return entry && { emblem: entry.emblem, color: entry.tradition, excerpt: entry.summary };
  },
  async rune({ contentDatabase }, id) {
    const rune = await getRune(contentDatabase, id);
    return rune && { glyph: rune.glyph, excerpt: rune.keywords };
  },
  async bindRune({ userDatabase }, id) {
    const row = await userDatabase.getFirstAsync('SELECT name FROM bind_rune WHERE id = ?', [id]);
    return row && { emblem: EMBLEMS.bindRune, label: row.name };
  },
  // A surname's id holds everything needed to show it.
  surname: async () => ({ emblem: EMBLEMS.names }),
};

/** Lists favourites with a `preview` of each target, which is null if the target no longer exists. */
export async function listFavouritePreviews(runtime) {
  const favourites = await listFavourites(runtime.userDatabase);
  return Promise.all(
    favourites.map(async (favourite) => ({
      ...favourite,
      preview: (await TARGET_LOADERS[favourite.targetType]?.(runtime, favourite.targetId)) ?? null,
    })),
  );
}
