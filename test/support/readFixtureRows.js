import fs from 'node:fs';

/** Returns the rows of test/fixtures/<name>.tsv as arrays of cells, without the header. */
export function readFixtureRows(name) {
  const lines = fs.readFileSync(`test/fixtures/${name}.tsv`, 'utf8').split('\n').filter(Boolean);
  return lines.slice(1).map((line) => line.split('\t'));
}
