import { loadAsync } from 'expo-font';

import { createFakeClock } from './clock.js';
import { createFakeDatabases } from './databases.js';
import { fakeDatePicker } from './datePicker.js';
import { createFakeFiles } from './files.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeHeading } from './heading.js';
import { createFakeKeepAwake } from './keepAwake.js';
import { createFakeNotifications } from './notifications.js';
import { createFakeRandom } from './random.js';
import { createFakeSettingsStorage } from './settingsStorage.js';
import { createFakeSpeech } from './speech.js';
import { computeAstroDates } from '../../src/utils/calendar/astro.js';

/** settings are the stored settings. Any other option replaces the service of that name. */
export function createFakeServices({ settings, ...overrides } = {}) {
  return {
    astro: { computeAstroDates },
    clipboard: { copyText: jest.fn(async () => {}) },
    clock: createFakeClock(),
    databases: createFakeDatabases(),
    datePicker: fakeDatePicker,
    files: createFakeFiles(),
    fonts: { loadFonts: loadAsync },
    haptics: createFakeHaptics(),
    heading: createFakeHeading(),
    keepAwake: createFakeKeepAwake(),
    notifications: createFakeNotifications(),
    random: createFakeRandom(),
    settingsStorage: createFakeSettingsStorage({ hasSeenIntroduction: true, ...settings }),
    sharing: { shareView: jest.fn(async () => {}) },
    speech: createFakeSpeech(),
    splashScreen: { hide: jest.fn() },
    ...overrides,
  };
}
