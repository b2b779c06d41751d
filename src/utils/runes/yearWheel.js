// The geometry of the runic year, centred on the origin, with Fehu at the top and time running clockwise.
import { getElderRune } from './getElderRune.js';
import { buildRuneRingPath, buildStrokePath, transformStrokes } from './strokePaths.js';
import { HALF_MONTHS } from '../../constants/birthRunes.js';
import { formatLocalDate } from '../calendar/localDate.js';
import { getPolarPoint } from '../geometry/getPolarPoint.js';
import { buildSectorPath, buildTickPath } from '../geometry/ringPaths.js';

export const WHEEL = { outerRadius: 148, innerRadius: 110, hubRadius: 76 };

const RUNE_RADIUS = (WHEEL.outerRadius + WHEEL.innerRadius) / 2;
const MONTH_RADIUS = (WHEEL.innerRadius + WHEEL.hubRadius) / 2;
const RUNE_HEIGHT = 19;
const SECTOR_ANGLE = 360 / HALF_MONTHS.length;
const RUNES = HALF_MONTHS.map(({ runeId }) => getElderRune(runeId));

// Every second half-month starts in the middle of a month, which is where its label belongs.
export const MONTH_LABELS = HALF_MONTHS.flatMap(({ startDay }, index) => {
  const [x, y] = getPolarPoint((index - 0.5) * SECTOR_ANGLE, MONTH_RADIUS);
  return index % 2 === 1 ? [{ name: formatLocalDate(`2001-${startDay}`, 'MMM'), x, y }] : [];
});

export const WHEEL_PATHS = {
  runes: buildRuneRingPath(RUNES, { center: 0, radius: RUNE_RADIUS, height: RUNE_HEIGHT }),
  spokes: buildTickPath({ ...WHEEL, count: RUNES.length, startAngle: SECTOR_ANGLE / 2 }),
};

/** Returns the paths { outline, rune } of the half-month at index. */
export function buildSectorPaths(index) {
  const angle = index * SECTOR_ANGLE;
  const [x, y] = getPolarPoint(angle, RUNE_RADIUS);
  return {
    outline: buildSectorPath({ ...WHEEL, centerAngle: angle, sweepAngle: SECTOR_ANGLE }),
    rune: buildStrokePath(
      transformStrokes(RUNES[index].strokes, { x, y, height: RUNE_HEIGHT, angle }),
    ),
  };
}
