import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '../../../src/constants/settings.js';
import { parseSettings } from '../../../src/utils/stores/parseSettings.js';

test('replaces only the invalid values with defaults', () => {
  expect(parseSettings({ theme: 'dark', speechRate: 9, unknown: 1 })).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'dark',
  });
});

test('gives each setting a value of its own type, whatever was stored', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(DEFAULT_SETTINGS)),
      fc.jsonValue(),
      (name, value) => {
        const parsedValue = parseSettings({ [name]: value })[name];
        expect(typeof parsedValue).toBe(typeof DEFAULT_SETTINGS[name]);
      },
    ),
  );
});
