export const PERSONAL_DATA_SCREENS = {};
