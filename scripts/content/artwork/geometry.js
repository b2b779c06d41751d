// Points are [x, y]. Angles are in radians, clockwise from the positive x axis, as in SVG.

/** Returns getRandom(min, max). The sequence is fixed by seed, so every build draws the same picture. */
export function createSeededRandom(seed) {
  let state = seed;
  return (min = 0, max = 1) => {
    state = (state * 48271) % 2147483647;
    return min + ((max - min) * state) / 2147483647;
  };
}

export function movePoint([x, y], angle, distance) {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function getAngle([fromX, fromY], [toX, toY]) {
  return Math.atan2(toY - fromY, toX - fromX);
}

function formatPoint(point) {
  return point.map((value) => Number(value.toFixed(1))).join(' ');
}

function interpolateCurve(controlPoints, fraction) {
  if (controlPoints.length === 1) {
    return controlPoints[0];
  }
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) =>
      point.map((value, axis) => controlPoints[index][axis] * (1 - fraction) + value * fraction),
    );
  return interpolateCurve(reducedPoints, fraction);
}

/** Samples a Bézier curve of any degree. Returns [{ point, angle, width }], with getWidth(fraction). */
export function sampleCurve(controlPoints, sampleCount, getWidth) {
  return Array.from({ length: sampleCount }, (_, index) => {
    const fraction = index / (sampleCount - 1);
    const point = interpolateCurve(controlPoints, fraction);
    return {
      point,
      angle: getAngle(point, interpolateCurve(controlPoints, fraction + 0.01)),
      width: getWidth(fraction),
    };
  });
}

/** The points beside samples, at offset times the width. -0.5 and 0.5 are the two edges. */
export function offsetSamples(samples, getOffset) {
  return samples.map(({ point, angle, width }, index) =>
    movePoint(point, angle + Math.PI / 2, width * getOffset(index / (samples.length - 1))),
  );
}

export function buildLinePath(points) {
  return `M${points.map(formatPoint).join(' ')}`;
}

/** The outline of the band between two offsets. All bands wind the same way, so overlaps stay filled. */
export function buildBandPath(samples, firstOffset = -0.5, secondOffset = 0.5) {
  const edges = [
    offsetSamples(samples, () => firstOffset),
    offsetSamples(samples, () => secondOffset).reverse(),
  ];
  return `${buildLinePath(edges.flat())}Z`;
}

export function buildCirclePath([x, y], radius) {
  const arc = (direction) =>
    `a${formatPoint([radius, radius])} 0 1 0 ${formatPoint([2 * radius * direction, 0])}`;
  return `M${formatPoint([x - radius, y])}${arc(1)}${arc(-1)}`;
}

/** A pointed leaf that grows from base. */
export function buildLeafPath(base, angle, length) {
  const formatOffset = (offsetAngle, fraction) =>
    formatPoint(movePoint([0, 0], offsetAngle, length * fraction));
  const buildSide = (direction) =>
    `q${formatOffset(direction - 0.68, 0.62)} ${formatOffset(direction, 1)}`;
  return `M${formatPoint(base)}${buildSide(angle)}${buildSide(angle + Math.PI)}`;
}
