import { EMBLEMS } from './emblems.js';

// dailyLimit counts awards, not points.
export const XP_RULES = {
  chapterRead: { points: 10, label: 'Reading', emblem: EMBLEMS.reading },
  quizAnswer: { points: 2, label: 'Quiz answers', emblem: EMBLEMS.quiz },
  dailyRune: { points: 5, label: 'Runes of the day', emblem: EMBLEMS.runes },
  noteCreated: { points: 3, dailyLimit: 3, label: 'Journal entries', emblem: EMBLEMS.journal },
  compassSpin: { points: 1, dailyLimit: 5, label: 'Compass readings', emblem: EMBLEMS.compass },
};

export const LEVEL_BASE_XP = 50;

// Index 0 is level 1. Higher levels keep the last title.
export const LEVEL_TITLES = [
  'Guest',
  'Wanderer',
  'Listener',
  'Rune-carver',
  'Storyteller',
  'Skald',
  'Lawspeaker',
  'Seer',
  'Lore-keeper',
  'Sage',
];
