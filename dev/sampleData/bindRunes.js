import { arrangeLayers } from '../../src/utils/runes/bindRuneLayers.js';

const BIND_RUNES = [
  ['Exam week', ['ansuz', 'kenaz']],
  ['Our first winter', ['othala', 'gebo', 'nauthiz']],
  ['Fehu · Jera', ['fehu', 'jera']],
  ['Allotment', ['berkano', 'ingwaz', 'laguz']],
  [
    'For Sigríðr, on the long walk from Oslo to Niðaróss',
    ['algiz', 'raidho', 'wunjo', 'dagaz', 'laguz'],
  ],
];

export async function insertSampleData(connection) {
  for (const [index, [name, runeNames]] of BIND_RUNES.entries()) {
    const layers = arrangeLayers(runeNames.map((runeName) => `elder-${runeName}`));
    await connection.runAsync('INSERT INTO bind_rune VALUES (?1, ?2, ?3, ?4, ?4)', [
      `sample-bind-rune-${index}`,
      name,
      JSON.stringify(layers),
      `2027-01-0${index + 1}T18:00:00.000Z`,
    ]);
  }
}
