import { getPolarPoint } from '../geometry/getPolarPoint.js';

export function buildStrokePath(strokes) {
  return strokes
    .map((points) => `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
}

/** Scales strokes to height, rotates them clockwise by angle degrees and centres them on (x, y). */
export function transformStrokes(strokes, { x, y, height, angle = 0 }) {
  const xValues = strokes.flat().map(([pointX]) => pointX);
  const centerX = (Math.min(...xValues) + Math.max(...xValues)) / 2;
  const radians = (angle * Math.PI) / 180;
  const cosine = (Math.cos(radians) * height) / 100;
  const sine = (Math.sin(radians) * height) / 100;
  return strokes.map((points) =>
    points.map(([pointX, pointY]) => [
      x + (pointX - centerX) * cosine - (pointY - 50) * sine,
      y + (pointX - centerX) * sine + (pointY - 50) * cosine,
    ]),
  );
}

/** One path with the runes evenly spaced on a circle, clockwise from the top, each facing outwards. */
export function buildRuneRingPath(runes, { center, radius, height }) {
  const strokes = runes.flatMap((rune, index) => {
    const angle = (index * 360) / runes.length;
    const [x, y] = getPolarPoint(angle, radius).map((value) => center + value);
    return transformStrokes(rune.strokes, { x, y, height, angle });
  });
  return buildStrokePath(strokes);
}
