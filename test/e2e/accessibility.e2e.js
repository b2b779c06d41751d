import { findContrastViolations, findControlViolations } from './auditPage.js';
import { testEveryScene } from './auditScenes.js';
import { DEVICES } from '../../scripts/browser/openApp.js';

const THEME_CHANGE_DURATION_MS = 300;

await testEveryScene(
  'has labelled 44 dp controls and 4.5:1 text in both themes',
  DEVICES.phone,
  async (page) => {
    const violations = await page.evaluate(findControlViolations);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
      violations.push(...(await page.evaluate(findContrastViolations)));
    }
    return violations;
  },
);
