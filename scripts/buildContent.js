// Usage: node scripts/buildContent.js [contentDirectory] [outputDirectory]
import fs from 'node:fs';
import path from 'node:path';

import { buildTableRows } from './content/buildTableRows.js';
import { ContentError } from './content/ContentError.js';
import { loadContent } from './content/loadContent.js';
import { serializeDatabase } from './content/serializeDatabase.js';

const [contentDirectory = 'content', outputDirectory = 'assets'] = process.argv.slice(2);

try {
  const rowsByTable = buildTableRows(await loadContent(contentDirectory));
  const { bytes, hash } = await serializeDatabase(rowsByTable);
  fs.writeFileSync(path.join(outputDirectory, 'content.db'), bytes);
  fs.writeFileSync(path.join(outputDirectory, 'content.json'), JSON.stringify({ hash }));

  const rowCounts = ['passage', 'entry', 'rune', 'observance', 'quiz_question'].map(
    (tableName) => `${tableName} ${rowsByTable[tableName].length}`,
  );
  console.log(`content.db: ${(bytes.length / 1e6).toFixed(1)} MB; rows: ${rowCounts.join(', ')}`);
} catch (error) {
  if (!(error instanceof ContentError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
