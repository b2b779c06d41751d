import { getPolarPoint } from './getPolarPoint.js';
import { buildStrokePath } from '../runes/strokePaths.js';

/** count radial lines at equal angles, the first at startAngle. */
export function buildTickPath({ count, innerRadius, outerRadius, startAngle = 0 }) {
  const ticks = Array.from({ length: count }, (_, index) => {
    const angle = startAngle + (index * 360) / count;
    return [getPolarPoint(angle, innerRadius), getPolarPoint(angle, outerRadius)];
  });
  return buildStrokePath(ticks);
}

/** The part of a ring that spans sweepAngle and is centred on centerAngle. */
export function buildSectorPath({ centerAngle = 0, sweepAngle, innerRadius, outerRadius }) {
  const getCorner = (side, radius) =>
    getPolarPoint(centerAngle + (side * sweepAngle) / 2, radius).map((value) => value.toFixed(2));
  return (
    `M${getCorner(-1, outerRadius)}A${outerRadius} ${outerRadius} 0 0 1 ${getCorner(1, outerRadius)}` +
    `L${getCorner(1, innerRadius)}A${innerRadius} ${innerRadius} 0 0 0 ${getCorner(-1, innerRadius)}Z`
  );
}
