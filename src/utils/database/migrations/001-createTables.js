// Instants are ISO 8601 strings in UTC. Columns named *_date are local "YYYY-MM-DD" days.
export const createTables = `
CREATE TABLE favourite (
  target_type TEXT NOT NULL,
  target_id TEXT NOT NULL,
  label TEXT NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (target_type, target_id)
);

CREATE TABLE xp_event (
  reason TEXT NOT NULL,
  ref_key TEXT NOT NULL,
  points INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (reason, ref_key)
);

CREATE TABLE reading_position (
  work_id TEXT PRIMARY KEY NOT NULL,
  passage_id TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE quiz_attempt (
  id TEXT PRIMARY KEY NOT NULL,
  topic TEXT NOT NULL,
  question_ids TEXT NOT NULL, -- JSON array
  correct_count INTEGER NOT NULL,
  created_at TEXT NOT NULL
);

CREATE TABLE bind_rune (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  layers TEXT NOT NULL, -- JSON array of { runeId, isMirrored, offset }
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE compass_spin (
  id TEXT PRIMARY KEY NOT NULL,
  runes TEXT NOT NULL, -- JSON array of { runeId, isReversed }: one for a spin, three for a cast
  created_at TEXT NOT NULL
);

CREATE TABLE user_event (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  start_date TEXT NOT NULL,
  time TEXT, -- local "HH:mm"
  repeats_yearly INTEGER NOT NULL,
  is_reminder_on INTEGER NOT NULL,
  reminder_offset_days INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE observance_preference (
  observance_id TEXT PRIMARY KEY NOT NULL,
  is_muted INTEGER NOT NULL,
  is_reminder_on INTEGER NOT NULL,
  reminder_offset_days INTEGER NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE astro_date (
  year INTEGER NOT NULL,
  kind TEXT NOT NULL,
  instant TEXT NOT NULL,
  computed_at TEXT NOT NULL,
  PRIMARY KEY (year, kind, instant)
);

CREATE TABLE note (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  tags TEXT NOT NULL, -- JSON array
  origin TEXT, -- JSON { targetType, targetId, label }
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT NOT NULL, -- before body, so that a search does not read past it
  body TEXT NOT NULL
);
CREATE INDEX note_by_creation ON note (created_at, id);
CREATE INDEX note_by_tags ON note (tags);
`;
