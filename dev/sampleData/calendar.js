const CREATED_AT = '2027-01-09T18:00:00.000Z';

// id, title, description, start_date, time, repeats_yearly, is_reminder_on, reminder_offset_days
const USER_EVENTS = [
  [
    'sample-supper',
    'Midwinter supper',
    'Bring the horn, rye bread and the smoked lamb.\nAstrid reads from Hávamál after the toasts.',
    '2025-01-22',
    '19:00',
    1,
    0,
    0,
  ],
  ['sample-mead', 'Bottle the mead', '', '2027-01-13', null, 0, 1, 1],
  [
    'sample-walk',
    'Walk to the standing stones above the old harbour with everyone from the kindred',
    '',
    '2027-01-30',
    '10:30',
    0,
    0,
    0,
  ],
];
// observance_id, is_muted, is_reminder_on, reminder_offset_days
const OBSERVANCE_PREFERENCES = [
  ['thorrablot', 0, 1, 1],
  ['wren-day', 1, 0, 0],
];

export async function insertSampleData(connection) {
  for (const row of USER_EVENTS) {
    await connection.runAsync('INSERT INTO user_event VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', [
      ...row,
      CREATED_AT,
      CREATED_AT,
    ]);
  }
  for (const row of OBSERVANCE_PREFERENCES) {
    await connection.runAsync('INSERT INTO observance_preference VALUES (?, ?, ?, ?, ?)', [
      ...row,
      CREATED_AT,
    ]);
  }
}
