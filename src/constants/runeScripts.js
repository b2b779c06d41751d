// The key order is the display order. color is a theme token.
export const RUNE_SCRIPTS = {
  elder: {
    name: 'Elder Futhark',
    shortName: 'Elder',
    color: 'accent',
    period: '2nd to 8th century',
    summary: 'The oldest row of runes, used across the Germanic world before the Viking Age.',
  },
  younger: {
    name: 'Younger Futhark',
    shortName: 'Younger',
    color: 'norse',
    period: '8th to 12th century',
    summary: 'The sixteen runes that the Vikings wrote, in two styles.',
  },
  anglosaxon: {
    name: 'Anglo-Saxon Futhorc',
    shortName: 'Anglo-Saxon',
    color: 'anglosaxon',
    period: '5th to 11th century',
    summary: 'The row of England and Frisia, which grew to fit new sounds.',
  },
  ogham: {
    name: 'Ogham',
    shortName: 'Ogham',
    color: 'celtic',
    period: 'From the 4th century',
    summary: 'Not runes, but the early Irish alphabet, cut up the edge of a standing stone.',
  },
};

export const AETT_ORDINALS = ['first', 'second', 'third'];

export const DEFAULT_SCRIPT_CHOICE = { script: 'elder', isShortTwig: false };
