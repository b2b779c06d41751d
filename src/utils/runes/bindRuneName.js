import { formatRuneNames } from './bindRuneLayers.js';

/** The typed name without stray white space, or the names of the runes if it is empty. */
export function resolveBindRuneName({ name, layers }) {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim() || formatRuneNames(layers);
}
