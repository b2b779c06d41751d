import * as fc from 'fast-check';

import { normalizeSearchText } from '../../../src/utils/search/normalizeSearchText.js';

test.each([
  ['Týr', 'tyr'],
  ['Þórr', 'thorr'],
  ['ÓÐINN', 'odinn'],
  ['Æsir', 'aesir'],
  ['Bjørn', 'bjorn'],
  ['Hœnir', 'hoenir'],
  ['Vǫluspá', 'voluspa'],
  ['ǣrra', 'aerra'],
  [' two\r\n words ', 'two words'],
])('normalises %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('treats composed and decomposed text alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeSearchText(text.normalize('NFD'))).toBe(
        normalizeSearchText(text.normalize('NFC')),
      );
    }),
  );
});
