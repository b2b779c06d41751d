// Usage: npm run screenshots -- [--device phone|small|largeText|tablet] [feature ...]
// Each file in screenshots/ exports `scenes`: [{ parameters?, settings?, run(page, captureState) }].
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from './browser/launchChromium.js';
import { DEVICES, openApp } from './browser/openApp.js';
import { startDevServer } from './browser/startDevServer.js';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 600;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { device: { type: 'string', multiple: true } },
});
const sceneFileNames = fs.readdirSync(new URL('screenshots', import.meta.url));
const features =
  positionals.length > 0
    ? positionals
    : sceneFileNames.map((fileName) => path.basename(fileName, '.js'));

const browser = await launchChromium();
const { url, stopServer } = await startDevServer();

async function captureScene({ run, ...options }, feature, deviceName) {
  const { page, errors } = await openApp(browser, url, {
    device: DEVICES[deviceName],
    ...options,
  });

  async function captureState(name) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, deviceName, `${feature}-${name}-${colorScheme}.png`),
      });
    }
  }

  await run(page, captureState).catch((error) => errors.push(error.message));
  await page.context().close();
  return errors;
}

for (const deviceName of values.device ?? Object.keys(DEVICES)) {
  for (const feature of features) {
    const { scenes } = await import(`./screenshots/${feature}.js`);
    for (const scene of scenes) {
      for (const error of await captureScene(scene, feature, deviceName)) {
        console.error(`${deviceName}/${feature}: ${error}`);
        process.exitCode = 1;
      }
    }
    console.log(`Captured ${OUTPUT_DIRECTORY}/${deviceName}/${feature}-*.png`);
  }
}
await browser.close();
stopServer();
