// 48 XP: any award of 2 XP or more reaches level 2.
export async function insertSampleData(connection) {
  await connection.execAsync(
    "INSERT INTO xp_event VALUES ('quizAnswer', 'sample', 48, '2027-01-09', '2027-01-09T18:00:00.000Z')",
  );
}
