// The geometry of the runic year, centred on the origin, with Fehu at the top and time running clockwise.
import { HALF_MONTHS } from '../../constants/birthRunes.js';
import { formatLocalDate } from '../calendar/localDate.js';
import { getElderRune } from './getElderRune.js';
import { buildRuneRingPath, buildStrokePath, placeStrokes } from './strokePaths.js';

export const WHEEL = { outerRadius: 148, innerRadius: 110, hubRadius: 76 };

const RUNE_RADIUS = (WHEEL.outerRadius + WHEEL.innerRadius) / 2;
const MONTH_RADIUS = (WHEEL.innerRadius + WHEEL.hubRadius) / 2;
const RUNE_HEIGHT = 19;
const SECTOR_ANGLE = 360 / HALF_MONTHS.length;
const RUNES = HALF_MONTHS.map(({ runeId }) => getElderRune(runeId));

/** position counts sectors from the middle of the first one. */
function getPoint(position, radius) {
  const radians = (position * SECTOR_ANGLE * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

// Every second half-month starts in the middle of a month, which is where its label belongs.
export const MONTH_LABELS = HALF_MONTHS.flatMap(({ startDay }, index) => {
  const [x, y] = getPoint(index - 0.5, MONTH_RADIUS);
  return index % 2 === 1 ? [{ name: formatLocalDate(`2001-${startDay}`, 'MMM'), x, y }] : [];
});

export const WHEEL_PATHS = {
  runes: buildRuneRingPath(RUNES, { center: 0, radius: RUNE_RADIUS, height: RUNE_HEIGHT }),
  spokes: buildStrokePath(
    RUNES.map((_, index) => [
      getPoint(index - 0.5, WHEEL.innerRadius),
      getPoint(index - 0.5, WHEEL.outerRadius),
    ]),
  ),
};

/** Returns the paths { outline, rune } of the half-month at index. */
export function buildSectorPaths(index) {
  const { innerRadius, outerRadius } = WHEEL;
  const [x, y] = getPoint(index, RUNE_RADIUS);
  const angle = index * SECTOR_ANGLE;
  return {
    outline: [
      `M${getPoint(index - 0.5, outerRadius)}`,
      `A${outerRadius} ${outerRadius} 0 0 1 ${getPoint(index + 0.5, outerRadius)}`,
      `L${getPoint(index + 0.5, innerRadius)}`,
      `A${innerRadius} ${innerRadius} 0 0 0 ${getPoint(index - 0.5, innerRadius)}Z`,
    ].join(''),
    rune: buildStrokePath(placeStrokes(RUNES[index].strokes, { x, y, height: RUNE_HEIGHT, angle })),
  };
}
