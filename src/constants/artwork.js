export const MOON_COLORS = { light: '#F6EFDC', lightOnVellum: '#EBC56E', shadow: '#2B3B49' };

export const COVER_FOIL_COLOR = '#F0DCA6';
export const COVER_SPINE_COLOR = '#00000040';

// The Library shelf, in order. Each cover has a gradient from its top colour to its bottom colour.
export const SHELF_COVERS = {
  'poetic-edda/havamal': ['#35566F', '#1B2F40'],
  'poetic-edda': ['#803227', '#481A15'],
  'prose-edda': ['#3C5E3E', '#1E3523'],
  'volsunga-saga/volsunga-saga': ['#5A4179', '#2F2245'],
  'eiriks-saga-rauda/eiriks-saga-rauda': ['#24605F', '#123637'],
  'krakumal/krakumal': ['#4A4F57', '#23262C'],
  'rune-poems': ['#7A521F', '#452C0F'],
  charms: ['#55602A', '#2D3414'],
  'retold-tales': ['#74304E', '#3F182A'],
};

export const LANDSCAPE_COLORS = {
  dark: {
    skyTop: '#0A1322',
    skyBottom: '#1B4750',
    band: '#58C9A2',
    farRidge: '#1E3A4A',
    snow: '#6F8896',
    nearRidge: '#162A36',
    forest: '#0E1419',
    stoneLight: '#59646E',
    stoneDark: '#2F3941',
    carving: '#E0806A',
    inscription: '#E8DFCB',
    rune: '#F2C56B',
  },
  light: {
    skyTop: '#F5EEDF',
    skyBottom: '#F2D3A0',
    band: '#FFFDF6',
    farRidge: '#B7BEB4',
    snow: '#FBF7EC',
    nearRidge: '#8FA290',
    forest: '#566F5B',
    stoneLight: '#E4DCC8',
    stoneDark: '#B5AB95',
    carving: '#9A3423',
    inscription: '#6B3A2C',
    rune: '#9A3423',
  },
};

export const SUN_COLOR = '#E9A93F';
