export const JOURNAL_SCREENS = {};
