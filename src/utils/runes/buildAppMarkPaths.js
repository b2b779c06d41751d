import { getElderRune } from './getElderRune.js';
import { buildRuneRingPath, buildStrokePath, transformStrokes } from './strokePaths.js';
import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';

function buildCirclePath(radius) {
  return `M${200 - radius} 200a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

export const APP_MARK_VIEW_BOX = '0 0 400 400';

/** The app's mark, Raidho inside a ring of the futhark, as [{ path, strokeWidth }]. isSimplified leaves out the fine lines. */
export function buildAppMarkPaths({ isSimplified = false } = {}) {
  const buildRaidhoPath = (height) =>
    buildStrokePath(
      transformStrokes(getElderRune('elder-raidho').strokes, { x: 204, y: 200, height }),
    );
  if (isSimplified) {
    return [
      { path: buildCirclePath(160), strokeWidth: 26 },
      { path: buildRaidhoPath(180), strokeWidth: 30 },
    ];
  }
  return [
    { path: buildCirclePath(164), strokeWidth: 7 },
    {
      path: buildRuneRingPath(ELDER_FUTHARK, { center: 200, radius: 138, height: 25 }),
      strokeWidth: 3.6,
    },
    { path: buildCirclePath(114), strokeWidth: 3.6 },
    { path: buildRaidhoPath(142), strokeWidth: 18 },
  ];
}
