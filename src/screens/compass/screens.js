export const COMPASS_SCREENS = {};
