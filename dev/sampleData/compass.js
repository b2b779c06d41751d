// Each row is a time and its runes. A trailing "!" marks a reversed rune.
const SPINS = [
  ['2027-01-10T20:15', ['raidho']],
  ['2027-01-09T07:40', ['berkano!', 'jera', 'dagaz']],
  ['2027-01-07T21:05', ['algiz']],
  ['2027-01-04T08:12', ['kenaz']],
  ['2026-12-31T22:30', ['thurisaz!', 'mannaz!', 'othala!']],
  ['2026-12-21T16:00', ['sowilo']],
];

export async function insertSampleData(connection) {
  for (const [index, [time, names]] of SPINS.entries()) {
    const runes = names.map((name) => ({
      runeId: `elder-${name.replace('!', '')}`,
      isReversed: name.endsWith('!'),
    }));
    await connection.runAsync('INSERT INTO compass_spin VALUES (?, ?, ?)', [
      `sample-spin-${index}`,
      JSON.stringify(runes),
      `${time}:00.000Z`,
    ]);
  }
}
