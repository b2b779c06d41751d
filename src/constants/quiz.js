import { EMBLEMS } from './emblems.js';

export const QUIZ_QUESTION_COUNT = 10;
export const MIXED_TOPIC = 'mixed';

// Enough attempts to ask every question more than once.
export const QUIZ_HISTORY_LENGTH = 150;

// The key order is the display order.
export const QUIZ_TOPIC_LABELS = {
  runes: 'Runes',
  gods: 'Gods',
  creatures: 'Creatures',
  realms: 'Realms',
  mixed: 'Mixed',
};

export const QUIZ_TOPIC_DETAILS = {
  runes: { emblem: EMBLEMS.runes, color: 'germanic', summary: 'Shapes, sounds and poems' },
  gods: { emblem: EMBLEMS.gods, color: 'norse', summary: 'Deeds, kin and treasures' },
  creatures: { emblem: EMBLEMS.creatures, color: 'anglosaxon', summary: 'Beasts and beings' },
  realms: { emblem: EMBLEMS.realms, color: 'celtic', summary: 'Worlds, halls and wells' },
  mixed: { emblem: EMBLEMS.quiz, color: 'accent', summary: 'A little of everything' },
};

// The first whose minCorrectCount is reached applies.
export const QUIZ_VERDICTS = [
  { minCorrectCount: 10, title: 'Wise as Mímir', message: 'Every answer was right.' },
  { minCorrectCount: 7, title: 'Well answered', message: 'Little gets past you.' },
  { minCorrectCount: 4, title: 'On the road', message: 'You know a good part of this lore.' },
  { minCorrectCount: 0, title: 'A beginning', message: 'Even Óðinn had to go and ask.' },
];
