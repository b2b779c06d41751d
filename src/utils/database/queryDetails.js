// Helpers for queries that select one JSON column as `details`.

/** Resolves to null when there is no row. */
export async function getDetails(database, sql, params = []) {
  const row = await database.getFirstAsync(sql, params);
  return row ? JSON.parse(row.details) : null;
}

export async function listDetails(database, sql, params = []) {
  const rows = await database.getAllAsync(sql, params);
  return rows.map((row) => JSON.parse(row.details));
}
