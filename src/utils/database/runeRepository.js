import { getDetails, listDetails } from './queryDetails.js';

export function getRune(contentDatabase, runeId) {
  return getDetails(contentDatabase, 'SELECT details FROM rune WHERE id = ?', [runeId]);
}

/** Lists the summaries of a script's runes, in futhark order. */
export function listRunes(contentDatabase, script) {
  return listDetails(
    contentDatabase,
    'SELECT summary AS details FROM rune WHERE script = ? ORDER BY rowid',
    [script],
  );
}

/** Like getRune, with the rune's number in its row and its neighbours. The row wraps around. */
export async function getRuneInRow(contentDatabase, runeId) {
  const rune = await getRune(contentDatabase, runeId);
  if (!rune) {
    return null;
  }
  const runes = await listRunes(contentDatabase, rune.script);
  const index = runes.findIndex(({ id }) => id === runeId);
  return {
    ...rune,
    number: index + 1,
    rowGlyphs: runes.map(({ glyph }) => glyph),
    previousRune: runes.at(index - 1),
    nextRune: runes[(index + 1) % runes.length],
  };
}
