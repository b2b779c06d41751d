import * as fc from 'fast-check';

import { getLevelProgress } from '../../../src/utils/xp/getLevelProgress.js';

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [450, 4],
])('%i XP is level %i', (totalXp, level) => {
  expect(getLevelProgress(totalXp).level).toBe(level);
});

test('nextLevelXp is where the next level starts', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), (totalXp) => {
      const { level, nextLevelXp } = getLevelProgress(totalXp);
      expect(getLevelProgress(nextLevelXp)).toMatchObject({ level: level + 1, progress: 0 });
    }),
  );
});
