import { LEVEL_BASE_XP, LEVEL_TITLES } from '../../constants/xp.js';

export function getLevelProgress(totalXp) {
  const level = Math.floor(Math.sqrt(totalXp / LEVEL_BASE_XP)) + 1;
  const levelStartXp = LEVEL_BASE_XP * (level - 1) ** 2;
  const nextLevelXp = LEVEL_BASE_XP * level ** 2;
  return {
    level,
    title: LEVEL_TITLES[level - 1] ?? LEVEL_TITLES.at(-1),
    nextLevelXp,
    progress: (totalXp - levelStartXp) / (nextLevelXp - levelStartXp),
  };
}
