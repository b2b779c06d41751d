import { buildSnippet } from '../../../src/utils/search/buildSnippet.js';

const joinSegments = (segments) => segments.map((segment) => segment.text).join('');

test('highlights the original spelling of each matching word', () => {
  const segments = buildSnippet('Then Þórr took Þórr’s hammer', 'thor ham');

  expect(segments.filter((segment) => segment.isMatch).map((segment) => segment.text)).toEqual([
    'Þórr',
    'Þórr',
    'hammer',
  ]);
});

test('starts shortly before a match that is far into the text', () => {
  expect(joinSegments(buildSnippet(`${'other '.repeat(100)}wolf`, 'wolf'))).toMatch(
    /^…(other ){1,6}wolf$/,
  );
});

test('shows the opening when only the title matched', () => {
  expect(joinSegments(buildSnippet('First line\nsecond line', 'wolf'))).toBe(
    'First line second line',
  );
});
