import { truncateEdit } from '../../../src/utils/text/truncateEdit.js';

const getLength = (text) => text.length;

test('keeps the start of a paste that ends like the earlier text', () => {
  expect(truncateEdit('The king.', 'The king. Hail to the king.', 13, getLength)).toBe(
    'The king. Hai',
  );
});

test.each([
  ['a flag', 'ab🇮🇸', 4],
  ['a decomposed accent', 'abo\u0308', 3],
])('omits %s whole', (_name, editedText, maxLength) => {
  expect(truncateEdit('', editedText, maxLength, getLength)).toBe('ab');
});
