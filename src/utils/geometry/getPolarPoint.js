/** Returns [x, y] relative to the centre, with y pointing down. */
export function getPolarPoint(angle, radius) {
  const radians = (angle * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}
