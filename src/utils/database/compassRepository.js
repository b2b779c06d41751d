function convertRow(row) {
  return { id: row.id, runes: JSON.parse(row.runes), createdAt: row.created_at };
}

/** Lists { id, keywords, reading, reversedReading } for the Elder runes, in futhark order. */
export function listRuneReadings(contentDatabase) {
  return contentDatabase.getAllAsync(
    `SELECT id, details ->> 'keywords' AS keywords, details ->> 'reading' AS reading,
            details ->> 'reversedReading' AS reversedReading
     FROM rune WHERE script = 'elder' ORDER BY rowid`,
  );
}

export async function listSpins(userDatabase) {
  const rows = await userDatabase.getAllAsync(
    'SELECT * FROM compass_spin ORDER BY created_at DESC, rowid DESC',
  );
  return rows.map(convertRow);
}

export async function getSpin(userDatabase, spinId) {
  const row = await userDatabase.getFirstAsync('SELECT * FROM compass_spin WHERE id = ?', [spinId]);
  return row ? convertRow(row) : null;
}

export function addSpin(userDatabase, { id, runes, createdAt }) {
  return userDatabase.write((transaction) =>
    transaction.runAsync(
      'INSERT OR IGNORE INTO compass_spin (id, runes, created_at) VALUES (?, ?, ?)',
      [id, JSON.stringify(runes), createdAt],
    ),
  );
}

export function deleteSpin(userDatabase, spinId) {
  return userDatabase.write((transaction) =>
    transaction.runAsync('DELETE FROM compass_spin WHERE id = ?', [spinId]),
  );
}

export async function loadSavedSpin({ userDatabase, contentDatabase }, spinId) {
  const spin = await getSpin(userDatabase, spinId);
  return spin && { spin, runes: await listRuneReadings(contentDatabase) };
}
