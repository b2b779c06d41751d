// The runic year, in order. Each half-month starts on its MM-DD and lasts until the next one starts.
// Dagaz follows Othala here, unlike in ELDER_FUTHARK.
export const HALF_MONTHS = [
  { runeId: 'elder-fehu', startDay: '06-29' },
  { runeId: 'elder-uruz', startDay: '07-14' },
  { runeId: 'elder-thurisaz', startDay: '07-29' },
  { runeId: 'elder-ansuz', startDay: '08-13' },
  { runeId: 'elder-raidho', startDay: '08-29' },
  { runeId: 'elder-kenaz', startDay: '09-13' },
  { runeId: 'elder-gebo', startDay: '09-28' },
  { runeId: 'elder-wunjo', startDay: '10-13' },
  { runeId: 'elder-hagalaz', startDay: '10-28' },
  { runeId: 'elder-nauthiz', startDay: '11-13' },
  { runeId: 'elder-isa', startDay: '11-28' },
  { runeId: 'elder-jera', startDay: '12-13' },
  { runeId: 'elder-eihwaz', startDay: '12-28' },
  { runeId: 'elder-perthro', startDay: '01-13' },
  { runeId: 'elder-algiz', startDay: '01-28' },
  { runeId: 'elder-sowilo', startDay: '02-12' },
  { runeId: 'elder-tiwaz', startDay: '02-27' },
  { runeId: 'elder-berkano', startDay: '03-14' },
  { runeId: 'elder-ehwaz', startDay: '03-30' },
  { runeId: 'elder-mannaz', startDay: '04-14' },
  { runeId: 'elder-laguz', startDay: '04-29' },
  { runeId: 'elder-ingwaz', startDay: '05-14' },
  { runeId: 'elder-othala', startDay: '05-29' },
  { runeId: 'elder-dagaz', startDay: '06-14' },
];

// Where the picker starts, so that most birth years are a short scroll away.
export const INITIAL_BIRTH_DATE = '1995-01-01';
