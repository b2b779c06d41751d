import * as fc from 'fast-check';

import { truncateNoteEdit } from '../../../src/utils/journal/truncateNoteEdit.js';

const buildText = (characters) =>
  fc.string({ unit: fc.constantFrom(...characters), maxLength: 20 });

test('shortens only the inserted text, and never splits a character', () => {
  fc.assert(
    fc.property(
      buildText('ab😀'),
      buildText('xy🔥'),
      buildText('cd😁'),
      fc.nat(20),
      (before, inserted, after, room) => {
        const maxLength = before.length + after.length + room;

        const { text, omittedCount } = truncateNoteEdit(
          before + after,
          before + inserted + after,
          maxLength,
        );

        expect(text).toBe(before + inserted.slice(0, inserted.length - omittedCount) + after);
        expect(text.length).toBeLessThanOrEqual(maxLength);
        expect(text.isWellFormed()).toBe(true);
      },
    ),
  );
});

test('keeps the text around a replaced selection', () => {
  expect(truncateNoteEdit('ab--cd', 'ab123456cd', 7)).toEqual({ text: 'ab123cd', omittedCount: 3 });
});

test('unifies line ends and drops NUL before it counts', () => {
  expect(truncateNoteEdit('', 'a\r\nb\rc\0', 5)).toEqual({ text: 'a\nb\nc', omittedCount: 0 });
});
