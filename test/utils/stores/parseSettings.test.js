import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '../../../src/constants/settings.js';
import { parseSettings } from '../../../src/utils/stores/parseSettings.js';

test('replaces only the invalid values with defaults', () => {
  expect(parseSettings({ theme: 'dark', speechRate: 9, unknown: 1 })).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'dark',
  });
});

test('gives complete settings for any JSON value', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(Object.keys(parseSettings(value))).toEqual(Object.keys(DEFAULT_SETTINGS));
    }),
  );
});
