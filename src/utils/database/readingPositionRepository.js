/** Lists the stored position in each text, most recent first. */
export function listReadingPositions(userDatabase) {
  return userDatabase.getAllAsync(
    'SELECT work_id AS workId, passage_id AS passageId FROM reading_position ORDER BY updated_at DESC, rowid DESC',
  );
}

export function saveReadingPosition(userDatabase, { workId, passageId }, currentTime) {
  return userDatabase.write((transaction) =>
    transaction.runAsync(
      'REPLACE INTO reading_position (work_id, passage_id, updated_at) VALUES (?, ?, ?)',
      [workId, passageId, currentTime.toISOString()],
    ),
  );
}
