import {
  buildBandPath,
  buildCirclePath,
  buildLeafPath,
  buildLinePath,
  createSeededRandom,
  getAngle,
  movePoint,
  offsetSamples,
  sampleCurve,
} from './geometry.js';
import { YGGDRASIL_SIZE } from '../../../src/constants/loreArtwork.js';

const CENTER_X = YGGDRASIL_SIZE.width / 2;
const CROWN = { y: 190, radiusX: 172, radiusY: 165, hemY: 262 };
const ROOT_BALL = { y: 490, radiusX: 188, radiusY: 136 };
const SEA = { y: 342, radiusX: 133 };
const TIP_WIDTH = 0.6;
const RIM_POINT_COUNT = 56;
const MAIN_SAMPLE_COUNT = 31;

// Each limb is its starting width and the Bézier control points of its right-hand copy, with x
// measured from the trunk. Limbs start inside the trunk and along it, so that they join it smoothly.
const BOUGHS = [
  {
    width: 19,
    curve: [
      [12, 340],
      [8, 230],
      [90, 265],
      [120, 205],
      [172, 222],
    ],
  },
  {
    width: 22,
    curve: [
      [9, 330],
      [6, 215],
      [70, 225],
      [90, 150],
      [152, 132],
    ],
  },
  {
    width: 20,
    curve: [
      [5, 310],
      [4, 215],
      [72, 170],
      [50, 115],
      [108, 72],
    ],
  },
  {
    width: 17,
    curve: [
      [0, 290],
      [-8, 200],
      [44, 150],
      [4, 100],
      [42, 42],
    ],
  },
];
const ROOTS = [
  {
    width: 22,
    curve: [
      [12, 370],
      [14, 470],
      [70, 425],
      [130, 470],
      [184, 478],
    ],
  },
  {
    width: 27,
    curve: [
      [8, 380],
      [10, 480],
      [85, 465],
      [80, 545],
      [152, 560],
    ],
  },
  {
    width: 22,
    curve: [
      [2, 400],
      [-2, 490],
      [60, 505],
      [30, 575],
      [86, 606],
    ],
  },
];
const TAP_ROOT = {
  width: 24,
  curve: [
    [0, 420],
    [-16, 500],
    [20, 550],
    [-4, 626],
  ],
};
const TRUNK_CURVE = [
  [0, 452],
  [5, 380],
  [-5, 320],
  [0, 246],
];

function transformCurve(curve, side, getRandom) {
  return curve.map(([x, y], index) => {
    const spread = index < 2 ? 0 : 7;
    return [CENTER_X + side * x + getRandom(-spread, spread), y + getRandom(-spread, spread)];
  });
}

function isInside([x, y], ellipse) {
  return Math.hypot((x - CENTER_X) / ellipse.radiusX, (y - ellipse.y) / ellipse.radiusY) < 1;
}

/** Returns the samples of a tapering limb and, recursively, of the side shoots that stay inside bounds. */
function growLimb({ curve, width, length, depth }, bounds, getRandom) {
  const samples = sampleCurve(
    curve,
    [5, 11, MAIN_SAMPLE_COUNT][depth],
    (fraction) => TIP_WIDTH + width * (1 - fraction) ** 1.25,
  );
  const shootIndexes = [[], [3, 5, 7], [12, 15, 18, 21, 24, 27]][depth];
  const shoots = shootIndexes.flatMap((sampleIndex, shootIndex) => {
    const { point, angle, width: parentWidth } = samples[sampleIndex];
    const turn = (shootIndex % 2 === 0 ? 1 : -1) * getRandom(0.7, 1.15);
    const shootLength = length * getRandom(0.75, 1.15);
    const firstBend = movePoint(point, angle + turn * 0.25, shootLength * 0.35);
    const secondBend = movePoint(firstBend, angle + turn * 1.3, shootLength * 0.35);
    const tip = movePoint(secondBend, angle + turn * 0.3, shootLength * 0.4);
    const shoot = {
      curve: [point, firstBend, secondBend, tip],
      width: parentWidth * 0.62,
      length: length * 0.45,
      depth: depth - 1,
    };
    return isInside(tip, bounds) ? growLimb(shoot, bounds, getRandom) : [];
  });
  return [samples, ...shoots];
}

function growLimbs(limbs, sides, bounds, getRandom) {
  return limbs.flatMap(({ curve, width }) =>
    sides.flatMap((side) =>
      growLimb(
        { curve: transformCurve(curve, side, getRandom), width, length: 50, depth: 2 },
        bounds,
        getRandom,
      ),
    ),
  );
}

/** An ash leaf: pairs of leaflets along a stalk, and one at its tip. */
function buildSprigPath(base, angle, leafletLength) {
  const pairs = [0.5, 1.15].flatMap((distance) =>
    [-0.95, 0.95].map((turn) =>
      buildLeafPath(movePoint(base, angle, distance * leafletLength), angle + turn, leafletLength),
    ),
  );
  return (
    pairs.join('') +
    buildLeafPath(movePoint(base, angle, 1.45 * leafletLength), angle, leafletLength)
  );
}

/** Points along the rim of the crown, where foliage fills the gaps that the limbs leave. */
function listRimPoints(getRandom) {
  return Array.from({ length: RIM_POINT_COUNT }, (_, index) => {
    const angle = Math.PI * (0.93 + (1.14 * index) / (RIM_POINT_COUNT - 1));
    const reach = getRandom(0.72, 0.95);
    const point = [
      CENTER_X + Math.cos(angle) * CROWN.radiusX * reach,
      CROWN.y + Math.sin(angle) * CROWN.radiusY * reach,
    ];
    return { point, angle };
  });
}

/** Returns four layers of sprigs, from the innermost to the outermost. */
function buildLeafLayers(limbs, getRandom) {
  const tips = limbs.map((samples) => samples.at(-1)).filter(({ point }) => point[1] < CROWN.hemY);
  const layers = [[], [], [], []];
  for (const { point, angle } of [...tips, ...listRimPoints(getRandom)]) {
    // 0 at the fork of the trunk and about 1 at the rim, where the light falls.
    const exposure = Math.hypot((point[0] - CENTER_X) / 170, (point[1] - 250) / 205);
    const outwardAngle = getAngle([CENTER_X, 235], point);
    for (let index = 0; index < 4; index += 1) {
      const layerIndex = Math.min(
        3,
        Math.max(0, Math.floor(exposure * 2.6 + index * 0.7 - 1.8 + getRandom(0, 0.6))),
      );
      const sprigAngle = (index % 2 === 0 ? angle : outwardAngle) + getRandom(-1.3, 1.3);
      const base = movePoint(point, getRandom(0, 2 * Math.PI), getRandom(0, 16 - index * 3));
      if (isInside(base, CROWN)) {
        layers[layerIndex].push(buildSprigPath(base, sprigAngle, getRandom(7.5, 10)));
      }
    }
  }
  return layers.map((sprigs) => sprigs.join(''));
}

/** Wavy lines along the thick limbs. */
function buildGrainPath(limbs, getRandom) {
  return limbs
    .filter((samples) => samples.length === MAIN_SAMPLE_COUNT)
    .flatMap((samples) => {
      const lineCount = Math.floor(samples[0].width / 8);
      return Array.from({ length: lineCount }, (_, index) => {
        const phase = getRandom(0, 6);
        const getOffset = (fraction) =>
          ((index + 0.5) / lineCount - 0.5) * 0.8 + 0.06 * Math.sin(phase + fraction * 11);
        return buildLinePath(
          offsetSamples(samples, getOffset).slice(
            Math.round(getRandom(1, 6)),
            -Math.round(getRandom(2, 8)),
          ),
        );
      });
    })
    .join('');
}

/** The edge of each limb that faces the light, which comes from the upper left. */
function buildHighlightPath(limbs) {
  return limbs
    .filter((samples) => samples[0].width > 5)
    .map((samples) => {
      const isFirstEdgeLit =
        Math.cos(getAngle(samples[0].point, samples.at(-1).point) + Math.PI / 4) > 0;
      return isFirstEdgeLit
        ? buildBandPath(samples, -0.44, -0.2)
        : buildBandPath(samples, 0.2, 0.44);
    })
    .join('');
}

/** Half of the ocean around Miðgarðr, as three braided currents. A positive radiusY is the near half. */
function buildSeaPath(radiusY, amplitude) {
  return [0, 1, 2]
    .map((strandIndex) => {
      const points = Array.from({ length: 121 }, (_, index) => {
        const angle = (Math.PI * index) / 120;
        const swell = amplitude * Math.sin(angle * 15 + (strandIndex * 2 * Math.PI) / 3);
        return [
          CENTER_X + Math.cos(angle) * SEA.radiusX,
          SEA.y + Math.sin(angle) * radiusY + swell,
        ];
      });
      return buildLinePath(points);
    })
    .join('');
}

function buildStarPath(getRandom) {
  const { width, height } = YGGDRASIL_SIZE;
  return Array.from({ length: 110 }, () =>
    buildCirclePath(
      [getRandom(4, width - 4), getRandom(4, height * 0.7)],
      Math.ceil(getRandom(3, 10)) / 10,
    ),
  ).join('');
}

/** Returns the SVG path data of each layer of the world tree. The build does this so that the phone need not. */
export function buildYggdrasilPaths() {
  const getRandom = createSeededRandom(20_270_111);
  const boughs = growLimbs(BOUGHS, [-1, 1], CROWN, getRandom);
  const roots = [
    ...growLimbs(ROOTS, [-1, 1], ROOT_BALL, getRandom),
    ...growLimbs([TAP_ROOT], [1], ROOT_BALL, getRandom),
  ];
  const trunk = sampleCurve(
    TRUNK_CURVE.map(([x, y]) => [CENTER_X + x, y]),
    MAIN_SAMPLE_COUNT,
    (fraction) => 45 + 42 * (fraction - 0.62) ** 2,
  );
  const limbs = [trunk, ...boughs, ...roots];
  return {
    stars: buildStarPath(getRandom),
    wood: limbs.map((samples) => buildBandPath(samples)).join(''),
    highlights: buildHighlightPath(limbs),
    grain: buildGrainPath(limbs, getRandom),
    leaves: buildLeafLayers(boughs, getRandom),
    farSea: buildSeaPath(-30, 2.4),
    nearSea: buildSeaPath(58, 3.6),
  };
}
