import * as fc from 'fast-check';

import { TRANSLITERATION_SCRIPTS } from '../../../src/constants/transliteration.js';
import { transliterateText } from '../../../src/utils/runes/transliterateText.js';
import { readFixtureRows } from '../../support/readFixtureRows.js';

const scriptArbitrary = fc.constantFrom(...TRANSLITERATION_SCRIPTS);
const wordArbitrary = fc.string({
  unit: fc.constantFrom(...'abcdefghijklmnopqrstuvwxyzáéíóúýþðæøœöǫåäüñçāǣ'),
  minLength: 1,
});

test.each(readFixtureRows('transliterations'))('%s writes "%s" as %s', (script, text, expected) => {
  expect(transliterateText(text, script)).toBe(expected);
});

test('separates Ogham words with U+1680', () => {
  expect(transliterateText('a b', 'ogham')).toBe('᚛ᚐ\u1680ᚁ᚜');
});

test.each(['', ' \n\t', '\u200c'])('gives no Ogham marks for the blank text %j', (text) => {
  expect(transliterateText(text, 'ogham')).toBe('');
});

test('keeps a digraph apart at U+200C and drops that character', () => {
  expect(transliterateText('wart\u200chog', 'anglosaxon')).toBe('ᚹᚪᚱᛏᚻᚩᚷ');
});

test('matches a digraph whose first letter has a length mark', () => {
  expect(transliterateText('ēar', 'anglosaxon')).toBe('ᛠᚱ');
});

test.each(['ǭ', 'ǫ\u0301', 'O\u0328', 'ȫ'])('reads %s as ǫ, not as o', (letter) => {
  expect(transliterateText(letter, 'younger')).toBe('ᛅ');
});

test.each([
  ['ﬁre', 'fire'],
  ['Đorđe', 'dorde'],
  ['İlkın', 'ilkin'],
  ['fa\u00adther', 'father'],
])('writes %s like %s', (text, plainText) => {
  expect(transliterateText(text, 'elder')).toBe(transliterateText(plainText, 'elder'));
});

test.each(['й', '½', '™', '👨‍👩‍👧', '🇮🇸'])('passes %s through unchanged', (text) => {
  expect(transliterateText(text, 'elder')).toBe(text);
});

test('keeps line breaks, whatever their encoding, without dividers beside them', () => {
  expect(transliterateText('a \r\n b\n\nc\n', 'elder')).toBe('ᚨ\nᛒ\n\nᚲ');
});

test('rejects an unknown script by name', () => {
  expect(() => transliterateText('a', 'gothic')).toThrow(/script must be .* received gothic/);
});

test('transliterates any text without an error or a Latin letter left over', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string());
  fc.assert(
    fc.property(textArbitrary, scriptArbitrary, (text, script) => {
      expect(transliterateText(text, script)).not.toMatch(/[a-z](?![\p{M}\u200d])|\u200c/iu);
    }),
  );
});

test('writes Latin words only in the Unicode block of the script', () => {
  fc.assert(
    fc.property(wordArbitrary, scriptArbitrary, (word, script) => {
      const pattern = script === 'ogham' ? /^᚛[\u1681-\u169a]+᚜$/ : /^[\u16a0-\u16ea]+$/;
      expect(transliterateText(word, script)).toMatch(pattern);
    }),
  );
});

test('ignores case, stray spaces and decomposed accents', () => {
  fc.assert(
    fc.property(fc.array(wordArbitrary), scriptArbitrary, (words, script) => {
      const typedText = ` ${words.join(' \u00a0')}\n`.toUpperCase().normalize('NFD');
      expect(transliterateText(typedText, script)).toBe(transliterateText(words.join(' '), script));
    }),
  );
});
