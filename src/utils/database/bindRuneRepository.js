import { buildUpdatedAtSql } from './buildUpdatedAtSql.js';

function convertRow(row) {
  return { id: row.id, name: row.name, layers: JSON.parse(row.layers) };
}

export async function listBindRunes(userDatabase) {
  const rows = await userDatabase.getAllAsync(
    'SELECT id, name, layers FROM bind_rune ORDER BY created_at DESC, rowid DESC',
  );
  return rows.map(convertRow);
}

export async function getBindRune(userDatabase, bindRuneId) {
  const row = await userDatabase.getFirstAsync(
    'SELECT id, name, layers FROM bind_rune WHERE id = ?',
    [bindRuneId],
  );
  return row ? convertRow(row) : null;
}

/** Inserts the bind rune, or updates the one with the same id. */
export function saveBindRune(userDatabase, { id, name, layers }, currentTime) {
  return userDatabase.write((transaction) =>
    transaction.runAsync(
      `INSERT INTO bind_rune (id, name, layers, created_at, updated_at) VALUES (?1, ?2, ?3, ?4, ?4)
       ON CONFLICT (id) DO UPDATE SET name = ?2, layers = ?3, updated_at = ${buildUpdatedAtSql('?4')}`,
      [id, name, JSON.stringify(layers), currentTime.toISOString()],
    ),
  );
}

/** Also deletes its favourite. */
export function deleteBindRune(userDatabase, bindRuneId) {
  return userDatabase.write(async (transaction) => {
    await transaction.runAsync('DELETE FROM bind_rune WHERE id = ?', [bindRuneId]);
    await transaction.runAsync(
      "DELETE FROM favourite WHERE target_type = 'bindRune' AND target_id = ?",
      [bindRuneId],
    );
  });
}
