export const TABS = {
  today: 'Today',
  library: 'Library',
  runes: 'Runes',
  calendar: 'Calendar',
  journal: 'Journal',
};

// Each comment lists the route's params; "?" marks an optional one.
export const ROUTES = {
  introduction: 'Introduction',
  tabs: 'Tabs',
  work: 'Work', // workId
  reader: 'Reader', // chapterId or passageId, isLookup?
  search: 'Search',
  favourites: 'Favourites',
  entryList: 'EntryList', // section: gods, creatures, heroes, realms, artefacts, concepts, names or practice
  entry: 'Entry', // entryId
  realms: 'Realms',
  ragnarok: 'Ragnarok',
  meditation: 'Meditation', // entryId
  quiz: 'Quiz',
  quizAttempt: 'QuizAttempt', // topic
  rune: 'Rune', // runeId
  runeHistory: 'RuneHistory',
  surname: 'Surname', // surnameId
  bindRune: 'BindRune', // bindRuneId
  compass: 'Compass',
  compassHistory: 'CompassHistory', // spinId?
  wayfinder: 'Wayfinder',
  event: 'Event', // eventId, date?
  eventEditor: 'EventEditor', // eventId or date
  calendarSettings: 'CalendarSettings',
  noteEditor: 'NoteEditor', // noteId, or origin?: { targetType, targetId, label, quote? }
  progress: 'Progress',
  settings: 'Settings',
  personalData: 'PersonalData',
  about: 'About',
};

// Favourites, search results, citations and notes all point at a { targetType, targetId }.
export const TARGET_ROUTES = {
  work: { routeName: ROUTES.work, paramName: 'workId' },
  chapter: { routeName: ROUTES.reader, paramName: 'chapterId' },
  passage: { routeName: ROUTES.reader, paramName: 'passageId' },
  entry: { routeName: ROUTES.entry, paramName: 'entryId' },
  rune: { routeName: ROUTES.rune, paramName: 'runeId' },
  bindRune: { routeName: ROUTES.bindRune, paramName: 'bindRuneId' },
  surname: { routeName: ROUTES.surname, paramName: 'surnameId' },
  compassSpin: { routeName: ROUTES.compassHistory, paramName: 'spinId' },
  event: { routeName: ROUTES.event, paramName: 'eventId' },
  note: { routeName: ROUTES.noteEditor, paramName: 'noteId' },
};
