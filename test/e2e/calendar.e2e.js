import { testInBrowser } from './testInBrowser.js';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  waitForText,
} from '../../scripts/browser/pageActions.js';

testInBrowser('delivers the reminder of a new event, and opens the event from it', async (page) => {
  await openTab(page, 'Calendar');
  await page.clock.install();
  await pressButton(page, 'New event');
  await fillField(page, 'Title', 'Light the candle');
  await pressButton(page, /^Time,/);
  await page.getByLabel('Time picker').fill('09:50');
  await pressButton(page, 'Done');
  await pressControl(page, 'switch', 'Remind me');
  await pressButton(page, 'Save');
  await waitForText(page, 'Your event · 09:50');
  // Scheduling follows the save, and shows nothing to wait for.
  await page.waitForTimeout(2000);

  await page.clock.fastForward('10:00');
  await pressButton(page, /^Notification: Light the candle/);

  await waitForText(page, '11 January 2027 · 09:50');
});

testInBrowser('swipes back to December and opens Yule on the solstice', async (page) => {
  await openTab(page, 'Calendar');
  await page.getByRole('button', { name: /^11 January 2027/ }).hover();
  const { y } = await page.getByRole('button', { name: /^11 January 2027/ }).boundingBox();
  await page.mouse.down();
  await page.mouse.move(300, y + 20, { steps: 10 });
  await page.mouse.up();

  await pressButton(page, /^21 December 2026/);
  await pressButton(page, /^Yule, Norse/);

  await waitForText(page, 'The day of the December solstice, in your time zone');
});
