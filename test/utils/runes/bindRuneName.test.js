import { resolveBindRuneName } from '../../../src/utils/runes/bindRuneName.js';

const LAYERS = [{ runeId: 'elder-fehu' }, { runeId: 'elder-jera' }];

test.each([
  ['  Good   year\r\n', 'Good year'],
  ['Bjo\u0308rn', 'Björn'],
  ['   ', 'Fehu · Jera'],
])('the name %j is stored as %j', (name, expectedName) => {
  expect(resolveBindRuneName({ name, layers: LAYERS })).toBe(expectedName);
});
