import { EMBLEMS } from './emblems.js';

export const MAX_NOTE_TITLE_LENGTH = 120;
export const MAX_NOTE_BODY_LENGTH = 50_000;
export const MAX_TAG_LENGTH = 30;
export const MAX_TAGS_PER_NOTE = 20;
export const MAX_TAG_SUGGESTIONS = 8;
// The filter shows the most frequent tags; the search field finds the rest.
export const MAX_FILTER_TAGS = 50;

export const NOTE_FIELDS = {
  title: {
    label: 'Title',
    subject: 'A title',
    maxLength: MAX_NOTE_TITLE_LENGTH,
    isSingleParagraph: true,
  },
  body: { label: 'Entry text', subject: 'An entry', maxLength: MAX_NOTE_BODY_LENGTH },
};

// A field shows its counter from this fraction of its limit.
export const COUNTER_THRESHOLD = 0.8;
// The longest time that a change waits for its write to start.
export const AUTOSAVE_DELAY_MS = 1000;

export const NOTE_PAGE_SIZE = 30;
export const NOTE_PREVIEW_LENGTH = 240;

export const UNTITLED_NOTE_TITLE = 'Untitled entry';
// Suggested after the user's own tags.
export const STARTER_TAGS = ['dream', 'ritual', 'runes', 'reading', 'gratitude'];

// The emblem of a note's link, by the origin's targetType.
export const ORIGIN_EMBLEMS = {
  entry: EMBLEMS.meditation,
  passage: EMBLEMS.reading,
  rune: EMBLEMS.runes,
  compassSpin: EMBLEMS.compass,
  event: EMBLEMS.calendar,
};
