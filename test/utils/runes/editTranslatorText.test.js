import * as fc from 'fast-check';

import {
  truncateTranslatorEdit,
  toggleDigraph,
} from '../../../src/utils/runes/editTranslatorText.js';
import { splitCharacters } from '../../../src/utils/text/splitCharacters.js';

const CHARACTERS = ['a', ' ', 'o\u0308', '😀', '👍🏽', '👨‍👩‍👧', '🇮🇸', 'कि', 't\u200c'];
const characterArbitrary = fc.constantFrom(...CHARACTERS);

test('cuts a paste after 500 whole characters', () => {
  fc.assert(
    fc.property(fc.array(characterArbitrary, { minLength: 495, maxLength: 600 }), (characters) => {
      expect(truncateTranslatorEdit('', characters.join(''))).toBe(
        characters.slice(0, 500).join(''),
      );
    }),
  );
});

test('shortens an insertion and keeps the text after it', () => {
  const ending = 'z'.repeat(497);

  expect(truncateTranslatorEdit(`a${ending}`, `a12345${ending}`)).toBe(`a12${ending}`);
});

test('blocks typing at the end of a full text', () => {
  const fullText = 'ab'.repeat(250);

  expect(truncateTranslatorEdit(fullText, `${fullText}b`)).toBe(fullText);
});

test('splits any text without losing a code unit', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(splitCharacters(text).join('')).toBe(text);
    }),
  );
});

test('splits a digraph after decomposed letters, and joins it again', () => {
  const splitText = toggleDigraph('o\u0308th', 1);

  expect(splitText).toBe('o\u0308t\u200ch');
  expect(toggleDigraph(splitText, 1)).toBe('o\u0308th');
});
