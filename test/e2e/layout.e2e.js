import { DEVICES } from '../../scripts/browser/openApp.js';
import { findClippingViolations } from './auditPage.js';
import { testEveryScene } from './auditScenes.js';

await testEveryScene('clips no text at 320 dp with font scale 2', DEVICES.largeText, (page) =>
  page.evaluate(findClippingViolations),
);
