export const LORE_SCREENS = {};
