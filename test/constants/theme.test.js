import { THEMES } from '../../src/constants/theme.js';

const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'danger',
  'success',
  'norse',
  'anglosaxon',
  'germanic',
  'celtic',
  'wiccan',
  'user',
];
const SURFACE_TOKENS = ['background', 'surface', 'surfaceRaised', 'accentSurface'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['dark', 'light'])(
  'every %s text colour has 4.5:1 contrast on every surface',
  (themeName) => {
    const { colors } = THEMES[themeName];

    expect(
      TOKEN_PAIRS.filter(
        ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
      ),
    ).toEqual([]);
  },
);
