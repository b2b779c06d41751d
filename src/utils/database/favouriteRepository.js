export function listFavourites(userDatabase) {
  return userDatabase.getAllAsync(
    `SELECT target_type AS targetType, target_id AS targetId, label, created_at AS createdAt
     FROM favourite ORDER BY created_at DESC, rowid DESC`,
  );
}

export async function listFavouriteIds(userDatabase, targetType) {
  const rows = await userDatabase.getAllAsync(
    'SELECT target_id AS targetId FROM favourite WHERE target_type = ?',
    [targetType],
  );
  return rows.map((row) => row.targetId);
}

export function addFavourite(userDatabase, { targetType, targetId, label, createdAt }) {
  return userDatabase.write((transaction) =>
    transaction.runAsync(
      'INSERT OR IGNORE INTO favourite (target_type, target_id, label, created_at) VALUES (?, ?, ?, ?)',
      [targetType, targetId, label, createdAt],
    ),
  );
}

export function removeFavourite(userDatabase, { targetType, targetId }) {
  return userDatabase.write((transaction) =>
    transaction.runAsync('DELETE FROM favourite WHERE target_type = ? AND target_id = ?', [
      targetType,
      targetId,
    ]),
  );
}
