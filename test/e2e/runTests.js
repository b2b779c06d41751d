// Usage: npm run test:e2e -- [feature ...]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

import { requireChromiumPath } from '../../scripts/browser/launchChromium.js';
import { startDevServer } from '../../scripts/browser/startDevServer.js';

const features = process.argv.slice(2);
const testPaths = fs
  .readdirSync(import.meta.dirname)
  .filter((fileName) => fileName.endsWith('.e2e.js'))
  .filter(
    (fileName) => features.length === 0 || features.includes(path.basename(fileName, '.e2e.js')),
  )
  .map((fileName) => path.join(import.meta.dirname, fileName));

requireChromiumPath();
const { url, stopServer } = await startDevServer();
const testRunner = spawn(
  process.execPath,
  ['--test', '--test-concurrency=2', '--test-reporter=spec', ...testPaths],
  {
    env: { ...process.env, DEV_SERVER_URL: url },
    stdio: 'inherit',
  },
);
const [exitCode] = await once(testRunner, 'exit');
stopServer();
process.exitCode = exitCode ?? 1;
