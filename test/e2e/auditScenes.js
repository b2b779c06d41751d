import assert from 'node:assert/strict';
import fs from 'node:fs';

import { testInBrowser } from './testInBrowser.js';

const SCENES_DIRECTORY = new URL('../../scripts/screenshots/', import.meta.url);
const ANIMATION_DURATION_MS = 700;

/** Defines a test per screenshot scene, which expects findViolations(page) to be empty in each of its states. */
export async function testEveryScene(behaviour, device, findViolations) {
  for (const fileName of fs.readdirSync(SCENES_DIRECTORY)) {
    const { scenes } = await import(new URL(fileName, SCENES_DIRECTORY));
    scenes.forEach(({ run, ...appOptions }, index) => {
      async function auditScene(page) {
        const violations = new Set();
        await run(page, async (stateName) => {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          (await findViolations(page)).forEach((violation) =>
            violations.add(`${stateName}: ${violation}`),
          );
        });
        assert.deepEqual([...violations], []);
      }
      testInBrowser(`${fileName} scene ${index + 1} ${behaviour}`, auditScene, {
        device,
        ...appOptions,
      });
    });
  }
}
