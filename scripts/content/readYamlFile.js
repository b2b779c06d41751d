import path from 'node:path';

import { LineCounter, parseDocument, visit } from 'yaml';
import { array } from 'yup';

import { ContentError } from './ContentError.js';
import { findFontError } from './fontCoverage.js';
import { listDirectory, readSourceFile } from './readSourceFile.js';

// The app sets only these fields in the Runic and Ogham fonts.
const RUNE_FIELD_NAME = /^(glyph|runes|\w+Glyphs?)$/;

function checkFontCoverage(document, locateOffset) {
  visit(document, {
    Scalar(_key, node, ancestors) {
      const fieldName = ancestors.findLast((ancestor) => ancestor.key)?.key.value;
      const message = findFontError(String(node.value), {
        shouldAllowRunes: RUNE_FIELD_NAME.test(fieldName),
      });
      if (message) {
        throw new ContentError(locateOffset(node.range[0]), `${fieldName}: ${message}`);
      }
    },
  });
}

/** Returns the validated data, and getLocation(fieldPath), which gives "path:line" for a field. */
export function readYamlFile(filePath, schema) {
  const lineCounter = new LineCounter();
  const document = parseDocument(readSourceFile(filePath), { lineCounter, prettyErrors: false });
  const locateOffset = (offset) => `${filePath}:${lineCounter.linePos(offset).line}`;

  // A missing field has no node, so its nearest ancestor gives the line.
  function getLocation(fieldPath) {
    const node = document.getIn(fieldPath, true);
    if (node?.range || fieldPath.length === 0) {
      return locateOffset(node?.range[0] ?? 0);
    }
    return getLocation(fieldPath.slice(0, -1));
  }

  const [syntaxError] = document.errors;
  if (syntaxError) {
    throw new ContentError(locateOffset(syntaxError.pos[0]), syntaxError.message);
  }
  checkFontCoverage(document, locateOffset);
  try {
    return { data: schema.validateSync(document.toJS(), { strict: true }), getLocation };
  } catch (error) {
    throw new ContentError(getLocation(error.path?.match(/\w+/g) ?? []), error.message);
  }
}

/** Reads a directory of YAML lists as [{ data, location }], and rejects a duplicate id. */
export function readYamlRecords(directory, recordSchema) {
  const recordsById = new Map();
  for (const fileName of listDirectory(directory)) {
    const file = readYamlFile(path.join(directory, fileName), array(recordSchema).required());
    file.data.forEach((data, index) => {
      const location = file.getLocation([index]);
      if (recordsById.has(data.id)) {
        throw new ContentError(
          location,
          `id "${data.id}" duplicates ${recordsById.get(data.id).location}`,
        );
      }
      recordsById.set(data.id, { data, location });
    });
  }
  return [...recordsById.values()];
}
