// dailyLimit counts awards, not points.
export const XP_RULES = {
  chapterRead: { points: 10, label: 'Chapters read' },
  quizAnswer: { points: 2, label: 'Quiz answers' },
  dailyRune: { points: 5, label: 'Runes of the day' },
  noteCreated: { points: 3, dailyLimit: 3, label: 'Journal entries' },
  compassSpin: { points: 1, dailyLimit: 5, label: 'Compass readings' },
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
