export const DARK_COLORS = {
  background: '#0E1419',
  surface: '#17212A',
  surfaceRaised: '#24323E',
  border: '#2C3B47',
  textPrimary: '#EFE7D6',
  textSecondary: '#A9B4BA',
  accent: '#D9A94E',
  accentSurface: '#2B2A20',
  onAccent: '#17120A',
  danger: '#F28B7D',
  success: '#86BE8C',
  scrim: '#000000A6',
  switchThumb: '#FFFFFF',
  norse: '#7FB6D9',
  anglosaxon: '#E8846B',
  germanic: '#C9B37E',
  celtic: '#86BE8C',
  wiccan: '#E79BC2',
  user: '#B9A0DC',
};

export const LIGHT_COLORS = {
  background: '#F5EEDF',
  surface: '#FCF8EE',
  surfaceRaised: '#EADFC8',
  border: '#DDD0B5',
  textPrimary: '#241F19',
  textSecondary: '#655B4C',
  accent: '#9A3423',
  accentSurface: '#EFE0D0',
  onAccent: '#FFF9EE',
  danger: '#A61B29',
  success: '#33693F',
  scrim: '#241F1980',
  switchThumb: '#FFFFFF',
  norse: '#2C6288',
  anglosaxon: '#8A4F0F',
  germanic: '#665C1E',
  celtic: '#33693F',
  wiccan: '#94366B',
  user: '#6A4A96',
};

export const THEMES = {
  dark: { isDark: true, colors: DARK_COLORS },
  light: { isDark: false, colors: LIGHT_COLORS },
};

export const SPACING = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  screen: 20,
  section: 24,
  huge: 32,
};
export const RADII = { small: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
// On a tablet, content keeps a readable line length.
export const MAX_CONTENT_WIDTH = 680;
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.22)';
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
// Labels inside fixed-size controls stop growing at this system font scale.
export const MAX_COMPACT_FONT_SCALE = 1.3;
// A touch that turns into a scroll within this time does not flash a large control.
export const PRESS_DELAY_MS = 130;
