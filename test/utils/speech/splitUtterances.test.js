import * as fc from 'fast-check';

import { splitUtterances } from '../../../src/utils/speech/splitUtterances.js';

test('splits 9,000 characters at sentence ends, under Android’s limit', () => {
  const utterances = splitUtterances('The wolf runs over the hill. '.repeat(311));

  expect(
    utterances.map((utterance) => utterance.length < 4000 && utterance.endsWith('hill. ')),
  ).toEqual([true, true, true, true]);
});

test('drops nothing and keeps the order', () => {
  fc.assert(
    fc.property(
      fc.lorem({ mode: 'sentences' }),
      fc.integer({ min: 1, max: 40 }),
      (text, maxLength) => {
        expect(splitUtterances(text, maxLength).join('')).toBe(text);
      },
    ),
  );
});

test('never exceeds maxLength', () => {
  fc.assert(
    fc.property(
      fc.string({ maxLength: 200 }),
      fc.integer({ min: 1, max: 40 }),
      (text, maxLength) => {
        expect(
          splitUtterances(text, maxLength).filter((utterance) => utterance.length > maxLength),
        ).toEqual([]);
      },
    ),
  );
});
