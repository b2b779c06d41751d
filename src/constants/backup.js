export const BACKUP_FORMAT = 'runestead-backup';
export const BACKUP_VERSION = 1;

// 10,000 notes of 2,000 characters fit even at four bytes a character.
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

// Rows per statement. The JavaScript thread is free to render between two batches.
export const BACKUP_BATCH_SIZE = 100;

// These record what this installation has shown, so a backup neither holds nor changes them.
export const DEVICE_SETTING_NAMES = ['hasSeenIntroduction', 'hasSeenExportNotice'];

// The singular and the plural of each section of a backup, in display order.
export const BACKUP_SECTION_NOUNS = {
  notes: ['journal entry', 'journal entries'],
  events: ['calendar event', 'calendar events'],
  bindRunes: ['bind rune', 'bind runes'],
  favourites: ['favourite', 'favourites'],
  compassSpins: ['compass reading', 'compass readings'],
  quizAttempts: ['quiz result', 'quiz results'],
  xpEvents: ['progress record', 'progress records'],
  readingPositions: ['reading position', 'reading positions'],
  observancePreferences: ['reminder choice', 'reminder choices'],
};

export const EXPORT_FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  md: { mimeType: 'text/markdown', UTI: 'net.daringfireball.markdown' },
  db: { mimeType: 'application/octet-stream', UTI: 'public.database' },
};

// A header value that changes if an editor saves the file in an encoding other than UTF-8.
export const BACKUP_ENCODING_CHECK = 'þᚠ';
