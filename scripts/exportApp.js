import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** Runs `expo export` and returns [{ platform, bytecodeSize, sourcePaths, fontCount }]. */
export function exportApp() {
  execFileSync('npx', [
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  return Object.entries(readJson('metadata.json').fileMetadata).map(
    ([platform, { bundle, assets }]) => ({
      platform,
      bytecodeSize: fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size,
      sourcePaths: readJson(`${bundle}.map`).sources,
      fontCount: assets.filter((asset) => asset.ext === 'ttf').length,
    }),
  );
}
