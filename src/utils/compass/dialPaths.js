// Paths for a dial that is centred on the origin.
import { buildStrokePath } from '../runes/strokePaths.js';
import { getPolarPoint } from './angles.js';

/** count radial lines at equal angles, the first at startAngle. */
export function buildTickPath({ count, innerRadius, outerRadius, startAngle = 0 }) {
  const ticks = Array.from({ length: count }, (_, index) => {
    const angle = startAngle + (index * 360) / count;
    return [getPolarPoint(angle, innerRadius), getPolarPoint(angle, outerRadius)];
  });
  return buildStrokePath(ticks);
}

/** The part of a ring that spans sweepAngle and is centred on the top. */
export function buildSectorPath({ sweepAngle, innerRadius, outerRadius }) {
  const [outerX, outerY] = getPolarPoint(sweepAngle / 2, outerRadius);
  const [innerX, innerY] = getPolarPoint(sweepAngle / 2, innerRadius);
  return (
    `M${-outerX} ${outerY}A${outerRadius} ${outerRadius} 0 0 1 ${outerX} ${outerY}` +
    `L${innerX} ${innerY}A${innerRadius} ${innerRadius} 0 0 0 ${-innerX} ${innerY}Z`
  );
}
