import fs from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of Chromium on PATH, or prints one line and exits. */
export function requireChromiumPath() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    console.error(`Chromium is required: none of ${EXECUTABLE_NAMES.join(', ')} is on PATH.`);
    process.exit(1);
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: requireChromiumPath(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
