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
