import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';

/** Returns { id, name, strokes }, or undefined for a rune of another script. */
export function getElderRune(runeId) {
  return ELDER_FUTHARK.find((rune) => rune.id === runeId);
}
