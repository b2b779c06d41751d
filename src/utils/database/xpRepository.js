import { XP_RULES } from '../../constants/xp.js';
import { getLocalDate } from '../calendar/localDate.js';

export async function getTotalXp(userDatabase) {
  const { totalXp } = await userDatabase.getFirstAsync(
    'SELECT coalesce(sum(points), 0) AS totalXp FROM xp_event',
  );
  return totalXp;
}

export function listXpByReason(userDatabase) {
  return userDatabase.getAllAsync(
    'SELECT reason, sum(points) AS points FROM xp_event GROUP BY reason',
  );
}

/** A chapter counts as read once it has earned its XP. */
export async function listReadChapterIds(userDatabase) {
  const rows = await userDatabase.getAllAsync(
    "SELECT ref_key AS chapterId FROM xp_event WHERE reason = 'chapterRead'",
  );
  return rows.map((row) => row.chapterId);
}

/**
 * Awards count times the reason's points, once per (reason, refKey) and within the reason's daily limit.
 * Resolves to { points, totalXp }, where points is 0 if nothing was awarded.
 */
export function awardXp(userDatabase, { reason, refKey, count = 1 }, currentTime) {
  const { points, dailyLimit = Infinity } = XP_RULES[reason];
  const localDate = getLocalDate(currentTime);
  return userDatabase.write(async (transaction) => {
    const previousXp = await getTotalXp(transaction);
    const { awardCount } = await transaction.getFirstAsync(
      'SELECT count(*) AS awardCount FROM xp_event WHERE reason = ? AND local_date = ?',
      [reason, localDate],
    );
    if (awardCount < dailyLimit && count > 0) {
      await transaction.runAsync(
        'INSERT OR IGNORE INTO xp_event (reason, ref_key, points, local_date, created_at) VALUES (?, ?, ?, ?, ?)',
        [reason, refKey, points * count, localDate, currentTime.toISOString()],
      );
    }
    const totalXp = await getTotalXp(transaction);
    return { points: totalXp - previousXp, totalXp };
  });
}
