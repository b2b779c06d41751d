import { getDetails } from './queryDetails.js';

export async function loadEmblemPaths(contentDatabase) {
  const rows = await contentDatabase.getAllAsync('SELECT name, path FROM emblem');
  return new Map(rows.map(({ name, path }) => [name, path]));
}

/** Returns the compiled content of content/pages/<pageId>.yaml. */
export function getPage(contentDatabase, pageId) {
  return getDetails(contentDatabase, 'SELECT details FROM page WHERE id = ?', [pageId]);
}
