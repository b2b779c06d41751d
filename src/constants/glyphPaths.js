// SVG paths on a grid 100 high, centred on x = 0, for the glyphs that ELDER_FUTHARK does not draw.
export const GLYPH_PATHS = {
  // Younger Futhark, long-branch
  ᚬ: 'M0 0V100M-22 22L22 50M-22 48L22 76',
  ᚴ: 'M-16 0V100M-16 50L20 4',
  ᚼ: 'M0 0V100M-22 34L22 66M22 34L-22 66',
  ᛅ: 'M0 0V100M-22 64L22 36',
  ᛋ: 'M-20 0V62L20 38V100',
  ᛘ: 'M0 0V100M-30 2Q-30 40 0 40Q30 40 30 2',
  ᛦ: 'M0 0V100M-30 98Q-30 60 0 60Q30 60 30 98',
  // Younger Futhark, short-twig
  ᚭ: 'M-14 0V100M-14 32L16 52M-14 58L16 78',
  ᚽ: 'M0 0V100M-10 50H10',
  ᚿ: 'M-12 0V100M-12 42L16 62',
  ᛆ: 'M12 0V100M12 42L-16 62',
  ᛌ: 'M0 0V48',
  ᛐ: 'M15 100V0L-15 30',
  ᛓ: 'M-14 0V100M-14 48L16 28M-14 74L16 54',
  ᛙ: 'M0 0V100M-11 2H11',
  ᛧ: 'M0 52V100',
  // Anglo-Saxon Futhorc
  ᚩ: 'M-20 100V0L4 22L22 4M-20 30L4 52L22 34',
  ᚳ: 'M-17 0V100M-17 54L19 100',
  ᚻ: 'M-21 0V100M21 0V100M-21 24L21 50M-21 50L21 76',
  ᛄ: 'M0 0V100M0 26L24 50L0 74L-24 50Z',
  ᛝ: 'M-28 0L28 50L-28 100M28 0L-28 50L28 100',
  ᚪ: 'M-20 100V0L4 22L22 4M-20 30L14 60',
  ᚫ: 'M-17 100V0L17 24M-17 28L17 52',
  ᚣ: 'M-24 100V0L24 34V100M0 62V100',
  ᛡ: 'M0 0V100M-26 28L26 72M26 28L-26 72',
  ᛠ: 'M0 0V100M-38 2L-20 24L0 0L20 24L38 2',
  ᛢ: 'M0 0V100M0 0L20 24L38 2M0 100L-20 76L-38 98',
  ᛣ: 'M0 0V100M-30 96L0 58L30 96',
  ᛥ: 'M-25 0V100L25 62M25 0V100L-25 62M-25 0L25 38M25 0L-25 38',
  ᚸ: 'M-32 0L32 100M32 0L-32 100M-14 28L-30 50L-14 72M14 28L30 50L14 72',
  ᛤ: 'M0 0V100M-32 8L32 92M32 8L-32 92M-13 33L-28 50L-13 67M13 33L28 50L13 67',
  // The Ogham forfeda, upright as on a stone and without the stem line
  ᚕ: 'M-26 28L26 72M26 28L-26 72',
  ᚖ: 'M0 26L26 50L0 74L-26 50Z',
  ᚗ: 'M0 68H36V32H16V50',
  ᚘ: 'M0 18L40 62M0 38L40 82M0 62L40 18M0 82L40 38',
  ᚙ: 'M0 29H-51M0 43H-51M0 57H-51M0 71H-51M-11 20V80M-22 20V80M-33 20V80M-44 20V80',
  ᚚ: 'M22 28V72',
};

export const ELDER_GLYPHS = 'ᚠᚢᚦᚨᚱᚲᚷᚹᚺᚾᛁᛃᛇᛈᛉᛊᛏᛒᛖᛗᛚᛜᛞᛟ';

export const OGHAM_STEM_PATH = 'M0 0V100';

// The nth letter of an aicme has n scores. A score runs from (left, y - rise) to (right, y + rise).
export const OGHAM_AICMI = [
  { glyphs: 'ᚁᚂᚃᚄᚅ', left: 0, right: 32, rise: 0 },
  { glyphs: 'ᚆᚇᚈᚉᚊ', left: -32, right: 0, rise: 0 },
  { glyphs: 'ᚋᚌᚍᚎᚏ', left: -30, right: 30, rise: 11 },
  { glyphs: 'ᚐᚑᚒᚓᚔ', left: -20, right: 20, rise: 0 },
];
export const OGHAM_SCORE_SPACING = 16;
