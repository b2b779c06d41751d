import assert from 'node:assert/strict';
import { test } from 'node:test';

import { launchChromium } from '../../scripts/browser/launchChromium.js';
import { openApp } from '../../scripts/browser/openApp.js';

/** Defines a test of run(page) on a fresh install. It also fails on a console error or an external request. */
export function testInBrowser(name, run, appOptions) {
  test(name, async (context) => {
    const browser = await launchChromium();
    context.after(() => browser.close());
    const { page, errors } = await openApp(browser, process.env.DEV_SERVER_URL, appOptions);

    await run(page);

    assert.deepEqual(errors, []);
  });
}
