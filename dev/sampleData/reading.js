const CREATED_AT = '2027-01-09T18:00:00.000Z';

const READ_CHAPTER_IDS = [
  ...[1, 2, 3, 4].map((number) => `poetic-edda/voluspa/chapter-${number}`),
  ...Array.from({ length: 21 }, (_, index) => `prose-edda/gylfaginning/chapter-${index + 1}`),
  'poetic-edda/thrymskvida/chapter-1',
];
const XP_EVENTS = [
  ...READ_CHAPTER_IDS.map((chapterId) => ['chapterRead', chapterId, 10]),
  ['quizAnswer', 'sample-quiz-1', 14],
  ['quizAnswer', 'sample-quiz-2', 18],
  ...[5, 6, 7, 8].map((day) => ['dailyRune', `2027-01-0${day}`, 5]),
];
const QUIZ_ATTEMPTS = [
  ['sample-quiz-1', 'mixed', 7],
  ['sample-quiz-2', 'gods', 9],
];
const FAVOURITES = [
  ['passage', 'poetic-edda/havamal/77', 'Hávamál 77'],
  ['passage', 'poetic-edda/voluspa/59', 'Völuspá 59'],
  ['chapter', 'poetic-edda/thrymskvida/chapter-1', 'Þrymskviða'],
  ['entry', 'freyja', 'Freyja'],
  ['rune', 'elder-algiz', 'Algiz'],
  ['entry', 'removed-entry', 'A removed entry'],
];

export async function insertSampleData(connection) {
  for (const row of XP_EVENTS) {
    await connection.runAsync('INSERT INTO xp_event VALUES (?, ?, ?, ?, ?)', [
      ...row,
      CREATED_AT.slice(0, 10),
      CREATED_AT,
    ]);
  }
  for (const [id, topic, correctCount] of QUIZ_ATTEMPTS) {
    await connection.runAsync('INSERT INTO quiz_attempt VALUES (?, ?, ?, ?, ?)', [
      id,
      topic,
      '[]',
      correctCount,
      CREATED_AT,
    ]);
  }
  for (const row of FAVOURITES) {
    await connection.runAsync('INSERT INTO favourite VALUES (?, ?, ?, ?)', [...row, CREATED_AT]);
  }
  await connection.runAsync('INSERT INTO reading_position VALUES (?, ?, ?)', [
    'poetic-edda/havamal',
    'poetic-edda/havamal/76',
    CREATED_AT,
  ]);
}
