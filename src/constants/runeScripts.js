// The key order is the display order. color is a theme token.
export const RUNE_SCRIPTS = {
  elder: {
    name: 'Elder Futhark',
    shortName: 'Elder',
    sample: 'ᚠᚢᚦᚨᚱᚲ',
    color: 'accent',
    summary:
      'The oldest row: 24 runes, used across the Germanic world from the 2nd century to the 8th.',
  },
  younger: {
    name: 'Younger Futhark',
    shortName: 'Younger',
    sample: 'ᚠᚢᚦᚬᚱᚴ',
    color: 'norse',
    summary: 'The 16 runes that the Vikings wrote, from the 8th century to the 12th.',
  },
  anglosaxon: {
    name: 'Anglo-Saxon Futhorc',
    shortName: 'Anglo-Saxon',
    sample: 'ᚠᚢᚦᚩᚱᚳ',
    color: 'anglosaxon',
    summary: 'The row of England and Frisia, which grew to fit new sounds from the 5th century on.',
  },
  ogham: {
    name: 'Ogham',
    shortName: 'Ogham',
    sample: '᚛ᚑᚌᚐᚋ᚜',
    color: 'celtic',
    summary: 'Not runes, but the early Irish alphabet, carved along the edge of a standing stone.',
  },
};

export const AETT_ORDINALS = ['first', 'second', 'third'];

export const DEFAULT_SCRIPT_CHOICE = { script: 'elder', isShortTwig: false };
