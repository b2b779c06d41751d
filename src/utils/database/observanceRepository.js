import { getDetails, listDetails } from './queryDetails.js';

const DEFAULT_PREFERENCE = { isMuted: false, isReminderOn: false, reminderOffsetDays: 0 };

/** Resolves to an object of { isMuted, isReminderOn, reminderOffsetDays } by observance id. */
export async function getObservancePreferences(userDatabase) {
  const rows = await userDatabase.getAllAsync(
    'SELECT * FROM observance_preference ORDER BY observance_id',
  );
  return Object.fromEntries(
    rows.map((row) => [
      row.observance_id,
      {
        isMuted: Boolean(row.is_muted),
        isReminderOn: Boolean(row.is_reminder_on),
        reminderOffsetDays: row.reminder_offset_days,
      },
    ]),
  );
}

/** Lists the summaries, each with the user's preference. */
export async function listObservances({ contentDatabase, userDatabase }) {
  const [observances, preferences] = await Promise.all([
    listDetails(contentDatabase, 'SELECT summary AS details FROM observance ORDER BY rowid'),
    getObservancePreferences(userDatabase),
  ]);
  return observances.map((observance) => ({
    ...observance,
    ...(preferences[observance.id] ?? DEFAULT_PREFERENCE),
  }));
}

export function getObservanceDetails(contentDatabase, observanceId) {
  return getDetails(contentDatabase, 'SELECT details FROM observance WHERE id = ?', [observanceId]);
}

/** changes holds any of isMuted, isReminderOn and reminderOffsetDays. */
export function updateObservancePreferences(userDatabase, observanceIds, changes, currentTime) {
  return userDatabase.write(async (transaction) => {
    const preferences = await getObservancePreferences(transaction);
    for (const observanceId of observanceIds) {
      const { isMuted, isReminderOn, reminderOffsetDays } = {
        ...(preferences[observanceId] ?? DEFAULT_PREFERENCE),
        ...changes,
      };
      await transaction.runAsync(
        `REPLACE INTO observance_preference (observance_id, is_muted, is_reminder_on, reminder_offset_days, updated_at)
       VALUES (?, ?, ?, ?, ?)`,
        [
          observanceId,
          Number(isMuted),
          Number(isReminderOn),
          reminderOffsetDays,
          currentTime.toISOString(),
        ],
      );
    }
  });
}
