import { addTypedTags, collectTags, suggestTags } from '../../../src/utils/journal/tags.js';

const TWENTY_TAGS = Array.from({ length: 20 }, (_, index) => `tag ${index}`);

test.each([' #Blót ', 'BLÓT', 'blo\u0301t', 'blót, Blot', '#blót #blót'])(
  'reads %j as one tag',
  (tagInput) => {
    expect(addTypedTags([], tagInput)).toEqual(['blót']);
  },
);

test('takes the spelling of a known tag', () => {
  expect(addTypedTags([], 'thorri', ['þorri'])).toEqual(['þorri']);
});

test('adds no tag beyond the twentieth', () => {
  expect(collectTags({ tags: TWENTY_TAGS, tagInput: 'another' }, [])).toEqual(TWENTY_TAGS);
});

test('suggests matching tags that the note lacks, the user’s own first', () => {
  expect(suggestTags({ tags: ['rúnar'], tagInput: 'RUN' }, ['rúnar', 'running', 'yule'])).toEqual([
    'running',
    'runes',
  ]);
});
