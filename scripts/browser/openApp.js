import { emulateFontScale } from './emulateFontScale.js';
import { SETTINGS_STORAGE_KEY } from '../../src/constants/settings.js';

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 24 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  largeText: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    fontScale: 2,
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
    settings: { readingFontSize: 28 },
  },
};

const DEFAULT_TIMEOUT_MS = 45_000;

/**
 * Opens the app with empty storage. parameters go into the URL (see dev/scenario.js) and settings are
 * stored first. Returns the page and errors, which collects console errors and external requests.
 */
export async function openApp(
  browser,
  serverUrl,
  { device = DEVICES.phone, parameters, settings } = {},
) {
  const context = await browser.newContext({
    viewport: device.viewport,
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Oslo',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
  const storedSettings = JSON.stringify({
    hasSeenIntroduction: true,
    ...device.settings,
    ...settings,
  });
  await context.addInitScript(
    ([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
    [SETTINGS_STORAGE_KEY, storedSettings],
  );

  if (device.fontScale) {
    await context.addInitScript(emulateFontScale, device.fontScale);
  }

  const errors = [];
  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(`uncaught error: ${error.message}`));
  page.on(
    'console',
    (message) => message.type() === 'error' && errors.push(`console error: ${message.text()}`),
  );
  context.on('request', (request) => {
    if (request.url().startsWith('http') && !request.url().startsWith(`${serverUrl}/`)) {
      errors.push(`external request: ${request.url()}`);
    }
  });

  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.goto(
    `${serverUrl}/?${new URLSearchParams({ now: '2027-01-11T09:41', ...parameters })}`,
  );
  // Expo's development badge would cover the first tab.
  await page.addStyleTag({ content: '.__expo_fast_refresh { display: none !important }' });
  return { page, errors };
}
