// The column order of GLYPHS_BY_LETTER.
export const TRANSLITERATION_SCRIPTS = [
  'elder',
  'younger',
  'youngerShortTwig',
  'anglosaxon',
  'ogham',
];

// null means that the script writes the digraph as two letters. ö is read as Old Norse ǫ.
export const GLYPHS_BY_LETTER = {
  th: ['ᚦ', 'ᚦ', 'ᚦ', 'ᚦ', null],
  ng: ['ᛜ', null, null, 'ᛝ', 'ᚍ'],
  ea: [null, null, null, 'ᛠ', null],
  a: ['ᚨ', 'ᛅ', 'ᛆ', 'ᚪ', 'ᚐ'],
  b: ['ᛒ', 'ᛒ', 'ᛓ', 'ᛒ', 'ᚁ'],
  c: ['ᚲ', 'ᚴ', 'ᚴ', 'ᚳ', 'ᚉ'],
  d: ['ᛞ', 'ᛏ', 'ᛐ', 'ᛞ', 'ᚇ'],
  e: ['ᛖ', 'ᛁ', 'ᛁ', 'ᛖ', 'ᚓ'],
  f: ['ᚠ', 'ᚠ', 'ᚠ', 'ᚠ', 'ᚃ'],
  g: ['ᚷ', 'ᚴ', 'ᚴ', 'ᚷ', 'ᚌ'],
  h: ['ᚺ', 'ᚼ', 'ᚽ', 'ᚻ', 'ᚆ'],
  i: ['ᛁ', 'ᛁ', 'ᛁ', 'ᛁ', 'ᚔ'],
  j: ['ᛃ', 'ᛁ', 'ᛁ', 'ᛄ', 'ᚔ'],
  k: ['ᚲ', 'ᚴ', 'ᚴ', 'ᚳ', 'ᚉ'],
  l: ['ᛚ', 'ᛚ', 'ᛚ', 'ᛚ', 'ᚂ'],
  m: ['ᛗ', 'ᛘ', 'ᛙ', 'ᛗ', 'ᚋ'],
  n: ['ᚾ', 'ᚾ', 'ᚿ', 'ᚾ', 'ᚅ'],
  o: ['ᛟ', 'ᚢ', 'ᚢ', 'ᚩ', 'ᚑ'],
  p: ['ᛈ', 'ᛒ', 'ᛓ', 'ᛈ', 'ᚚ'],
  q: ['ᚲ', 'ᚴ', 'ᚴ', 'ᚳ', 'ᚊ'],
  r: ['ᚱ', 'ᚱ', 'ᚱ', 'ᚱ', 'ᚏ'],
  s: ['ᛊ', 'ᛋ', 'ᛌ', 'ᛋ', 'ᚄ'],
  t: ['ᛏ', 'ᛏ', 'ᛐ', 'ᛏ', 'ᚈ'],
  u: ['ᚢ', 'ᚢ', 'ᚢ', 'ᚢ', 'ᚒ'],
  v: ['ᚹ', 'ᚢ', 'ᚢ', 'ᚠ', 'ᚃ'],
  w: ['ᚹ', 'ᚢ', 'ᚢ', 'ᚹ', 'ᚃ'],
  x: ['ᚲᛊ', 'ᚴᛋ', 'ᚴᛌ', 'ᛉ', 'ᚉᚄ'],
  y: ['ᛁ', 'ᚢ', 'ᚢ', 'ᚣ', 'ᚔ'],
  z: ['ᛉ', 'ᛋ', 'ᛌ', 'ᛋ', 'ᚎ'],
  þ: ['ᚦ', 'ᚦ', 'ᚦ', 'ᚦ', 'ᚈᚆ'],
  ð: ['ᚦ', 'ᚦ', 'ᚦ', 'ᚦ', 'ᚇᚆ'],
  æ: ['ᚨ', 'ᛅ', 'ᛆ', 'ᚫ', 'ᚙ'],
  ä: ['ᚨ', 'ᛅ', 'ᛆ', 'ᚫ', 'ᚙ'],
  ø: ['ᛟ', 'ᚢ', 'ᚢ', 'ᛟ', 'ᚑ'],
  œ: ['ᛟ', 'ᚢ', 'ᚢ', 'ᛟ', 'ᚑ'],
  ǫ: ['ᛟ', 'ᛅ', 'ᛆ', 'ᚩ', 'ᚑ'],
  ö: ['ᛟ', 'ᛅ', 'ᛆ', 'ᚩ', 'ᚑ'],
  å: ['ᛟ', 'ᚢ', 'ᚢ', 'ᚩ', 'ᚑ'],
  ü: ['ᚢ', 'ᚢ', 'ᚢ', 'ᚣ', 'ᚒ'],
  ß: ['ᛊᛊ', 'ᛋᛋ', 'ᛌᛌ', 'ᛋᛋ', 'ᚄᚄ'],
  ŋ: ['ᛜ', 'ᚾᚴ', 'ᚿᚴ', 'ᛝ', 'ᚍ'],
  ƿ: ['ᚹ', 'ᚢ', 'ᚢ', 'ᚹ', 'ᚃ'],
  ł: ['ᛚ', 'ᛚ', 'ᛚ', 'ᛚ', 'ᚂ'],
  ą: ['ᚨ', 'ᚬ', 'ᚭ', 'ᚪ', 'ᚐ'],
  ʀ: ['ᛉ', 'ᛦ', 'ᛧ', 'ᚱ', 'ᚏ'],
};

// Latin letters that Unicode does not decompose into a base letter and a mark.
export const LETTER_ALIASES = { đ: 'd', ħ: 'h', ı: 'i', ŧ: 't', ȝ: 'g' };

export const RUNIC_DIVIDER = '᛫';
export const OGHAM_SPACE = '\u1680';
export const OGHAM_START_MARK = '᚛';
export const OGHAM_END_MARK = '᚜';

// A zero-width non-joiner between the letters of a digraph keeps them apart.
export const DIGRAPH_SEPARATOR = '\u200c';

export const MAX_TRANSLATOR_LENGTH = 500;

export const RUNE_FONT_SIZES = [
  { maxLength: 8, fontSize: 44 },
  { maxLength: 40, fontSize: 30 },
  { maxLength: 160, fontSize: 24 },
  { maxLength: Infinity, fontSize: 18 },
];

export const TRANSLATOR_EXAMPLES = ['Freyja', 'Strength', 'Deyr fé, deyja frændr'];
