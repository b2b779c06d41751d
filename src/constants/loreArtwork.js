export const YGGDRASIL_SIZE = { width: 390, height: 630 };

export const YGGDRASIL_COLORS = {
  dark: {
    aura: '#1F6060',
    stars: '#E8DFCB',
    canopy: '#12302B',
    leaves: ['#1F4D3D', '#2F6E4C', '#55995E', '#9CC777'],
    woodTop: '#94734A',
    woodBottom: '#5C452F',
    highlight: '#D6B279',
    grain: '#35261A',
    sea: '#2E6F8E',
    surf: '#8CC4E0',
    animal: '#E2B866',
  },
  light: {
    aura: '#EDCB84',
    stars: '#B98A3C',
    canopy: '#CBD6A6',
    leaves: ['#93AE74', '#65904F', '#42733F', '#2D5A38'],
    woodTop: '#8A633C',
    woodBottom: '#6B4A2F',
    highlight: '#DDB980',
    grain: '#3E2A19',
    sea: '#7DB0C6',
    surf: '#2C6288',
    animal: '#9A3423',
  },
};

// Ratatoskr and Níðhöggr. x and y are the top left corner.
export const YGGDRASIL_ANIMALS = [
  { emblem: 'squirrel', x: 212, y: 268, size: 26 },
  { emblem: 'sea-dragon', x: 62, y: 566, size: 42 },
];

export const REALM_COLORS = {
  asgardr: { dark: '#E6B957', light: '#96670D' },
  vanaheimr: { dark: '#8FD096', light: '#33693F' },
  alfheimr: { dark: '#F5E69A', light: '#A0720A' },
  nidavellir: { dark: '#D6A078', light: '#7E4C28' },
  midgardr: { dark: '#7FB6D9', light: '#2C6288' },
  jotunheimr: { dark: '#B4C0C7', light: '#535E66' },
  niflheimr: { dark: '#A9E0EE', light: '#25727F' },
  muspellsheimr: { dark: '#F08260', light: '#B23A1E' },
  'hel-realm': { dark: '#B9A0DC', light: '#6A4A96' },
};

export const RAGNAROK_EMBLEMS = {
  wolf: 'wolf-head',
  serpent: 'sea-serpent',
  ship: 'drakkar',
  duel: 'crossed-swords',
};

export const RAGNAROK_COLORS = {
  skyTop: '#1A0D16',
  skyMiddle: '#6E1F1C',
  skyBottom: '#F08A3C',
  corona: '#FFD98A',
  flames: ['#E2572B', '#FFB54D'],
  farRidge: '#4A1618',
  sea: '#260F15',
  silhouette: '#120A0E',
};
