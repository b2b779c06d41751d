import path from 'node:path';

import { listDirectory } from '../readSourceFile.js';
import { readYamlFile } from '../readYamlFile.js';

/**
 * Loads the content of single screens. content/pages/<id>.yaml pairs with schemas/pages/<id>.js,
 * which exports `schema` and, if the page has references, `compilePage(data, { resolver, location })`.
 */
export function loadPages(pagesDirectory, resolver) {
  return Promise.all(
    listDirectory(pagesDirectory).map(async (fileName) => {
      const id = path.basename(fileName, '.yaml');
      const { schema, compilePage } = await import(`../schemas/pages/${id}.js`);
      const { data, getLocation } = readYamlFile(path.join(pagesDirectory, fileName), schema);
      return {
        id,
        data: compilePage ? compilePage(data, { resolver, location: getLocation([]) }) : data,
      };
    }),
  );
}
