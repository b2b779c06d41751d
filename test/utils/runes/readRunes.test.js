import * as fc from 'fast-check';

import { RUNE_SCRIPTS } from '../../../src/constants/runeScripts.js';
import { listRunes } from '../../../src/utils/database/runeRepository.js';
import { isRunicText, readRunes } from '../../../src/utils/runes/readRunes.js';
import { transliterateText } from '../../../src/utils/runes/transliterateText.js';
import { getContentDatabase } from '../../support/databases.js';

test.each([
  ['ᚦᛁᛜ', 'elder', 'thing'],
  ['ᚼᛅᚱᛅᛚᛏᚱ᛬ᚴᚢᚾᚢᚴᛦ᛬', 'younger', 'haraltr kunukR'],
  ['ᚩᛉ', 'anglosaxon', 'ox'],
  ['᚛ᚋᚐᚊᚔ\u1680ᚐᚁ᚜', 'ogham', 'maqi ab'],
])('recognises %s as %s', (runes, script, latinText) => {
  expect(readRunes(runes, 'elder')).toEqual({ script, latinText });
});

test('reads a glyph of two scripts in the preferred one', () => {
  expect(readRunes('ᛉ', 'elder').latinText).toBe('z');
  expect(readRunes('ᛉ', 'anglosaxon').latinText).toBe('x');
});

test('reads a glyph that the main script lacks from another script', () => {
  expect(readRunes('ᚨᚲᛋ', 'elder').latinText).toBe('aks');
});

test('does not treat a Latin phrase with one rune as runic', () => {
  expect(isRunicText('my rune is ᚠ')).toBe(false);
});

test.each(Object.keys(RUNE_SCRIPTS))('reads every %s letter of the library', async (script) => {
  const runes = await listRunes(getContentDatabase(), script);
  const glyphs = runes.map(({ glyph, shortTwigGlyph = '' }) => glyph + shortTwigGlyph).join('');

  expect(readRunes(glyphs, script)).toEqual({
    script,
    latinText: expect.stringMatching(/^[a-zRïąœæ]+$/),
  });
});

test('reads back words whose letters each have an Elder rune', () => {
  const wordArbitrary = fc.stringMatching(/^[abdefghijklmnoprstuwz]+$/);
  fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      const text = words.join(' ');
      expect(readRunes(transliterateText(text, 'elder'), 'elder').latinText).toBe(text);
    }),
  );
});
