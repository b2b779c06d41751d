// The scene is 1200 wide and 400 high, with the stone at x = 0. A phone shows only the middle.
import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';
import { buildStrokePath, transformStrokes } from '../../utils/runes/strokePaths.js';
import { hashText } from '../../utils/text/hashText.js';

export const SCENE_VIEW_BOX = '-600 0 1200 400';
export const SCENE_HEIGHT = 400;

/** A fixed pseudo-random value from 0 to 1 for each key, so the scene is the same on every launch. */
function getNoise(key) {
  return hashText(key) / 2 ** 32;
}

function joinShapes(count, buildShape) {
  return Array.from({ length: count }, (_, index) => buildShape(index)).join('');
}

export const STARS_PATH = joinShapes(170, (index) => {
  const x = Math.round(getNoise(`star x ${index}`) * 1200 - 600);
  return `M${x} ${Math.round(getNoise(`star y ${index}`) * 230)}h0.1`;
});

export const SKY_BAND_PATHS = [
  'M-600 150C-480 90 -380 190 -250 160S-120 110 -20 150S120 170 200 120S420 160 600 110V215C420 250 300 190 190 205S40 250 -60 215S-200 205 -290 235S-480 190 -600 230Z',
  'M-600 200C-450 150 -330 220 -210 190S-90 200 0 185S150 150 240 175S450 200 600 170V250C450 270 330 235 220 245S80 275 -40 255S-200 265 -300 270S-480 250 -600 270Z',
];

export const FAR_RIDGE_PATH =
  'M-600 290L-530 246L-470 282L-395 232L-320 286L-262 254L-196 292L-128 236L-72 280L-10 256L60 286L148 228L222 288L280 258L340 284L420 238L500 288L560 256L600 280V400H-600Z';

export const SNOW_PATH = [
  [-395, 232],
  [-128, 236],
  [148, 228],
  [420, 238],
]
  .map(([x, y]) => `M${x} ${y}l22 17l-12 -2l-7 8l-8 -9l-16 3Z`)
  .join('');

export const NEAR_RIDGE_PATH =
  'M-600 330L-500 296L-410 328L-310 300L-230 326L-168 298L-90 330L0 310L100 328L176 300L260 332L370 298L470 330L540 304L600 322V400H-600Z';

function buildFirPath(index) {
  const side = index % 2 === 0 ? 1 : -1;
  const x = side * (104 + Math.floor(index / 2) * 15 + getNoise(`fir x ${index}`) * 9);
  const height = 30 + getNoise(`fir height ${index}`) * 34;
  const outline = [
    [0, 1],
    [0.14, 0.66],
    [0.07, 0.68],
    [0.21, 0.36],
    [0.12, 0.38],
    [0.28, 0],
  ];
  const mirrored = outline.map(([dx, dy]) => [-dx, dy]).reverse();
  return `${buildStrokePath([[...outline, ...mirrored].map(([dx, dy]) => [x + dx * height, 392 - dy * height])])}Z`;
}

export const FOREST_PATH = joinShapes(68, buildFirPath);
export const GROUND_PATH = 'M-600 386Q-300 378 -120 385Q0 376 120 385Q300 379 600 386V401H-600Z';

export const STONE_PATH =
  'M-82 400C-88 340 -86 280 -77 222C-71 180 -44 152 -2 150C42 149 72 178 78 222C85 280 88 340 82 400Z';
export const STONE_CRACKS_PATH = 'M58 172l-7 12l3 9M-84 322l9 5l-2 8M84 286l-8 7l2 10';

const ARCH_CENTER_Y = 232;
const BAND_BOTTOM_Y = 400;

function buildArchPath(radius) {
  return `M${-radius - 5} ${BAND_BOTTOM_Y}L${-radius} ${ARCH_CENTER_Y}A${radius} ${radius} 0 0 1 ${radius} ${ARCH_CENTER_Y}L${radius + 5} ${BAND_BOTTOM_Y}`;
}

export const BAND_PATH = buildArchPath(69) + buildArchPath(49);

/** The position on the carved band at a signed distance from its top. */
function locateOnBand(distance) {
  const radius = 59;
  const quarterLength = (radius * Math.PI) / 2;
  const archDistance = Math.max(-quarterLength, Math.min(quarterLength, distance));
  const sideDistance = distance - archDistance;
  const radians = archDistance / radius;
  return {
    x: radius * Math.sin(radians) + sideDistance * 0.03,
    y: ARCH_CENTER_Y - radius * Math.cos(radians) + Math.abs(sideDistance),
    angle: (radians * 180) / Math.PI,
  };
}

export const INSCRIPTION_PATH = buildStrokePath(
  ELDER_FUTHARK.flatMap((rune, index) =>
    transformStrokes(rune.strokes, { ...locateOnBand((index - 11.5) * 19.6), height: 12 }),
  ),
);

export function buildCarvedRunePath(rune) {
  return buildStrokePath(transformStrokes(rune.strokes, { x: 0, y: 288, height: 108 }));
}
