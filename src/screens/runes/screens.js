export const RUNE_SCREENS = {};
