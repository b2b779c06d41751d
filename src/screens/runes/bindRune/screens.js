export const BIND_RUNE_SCREENS = {};
