export const QUIZ_SCREENS = {};
