import { formatRuneNames } from './bindRuneLayers.js';
import { normalizeSingleLine } from '../text/normalizeSingleLine.js';

/** The typed name without stray white space, or the names of the runes if it is empty. */
export function resolveBindRuneName({ name, layers }) {
  return normalizeSingleLine(name) || formatRuneNames(layers);
}
