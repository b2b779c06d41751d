-- Rows are inserted in display order, so queries sort by rowid.
-- A `details` column holds the fields that only a detail screen reads, as JSON.

-- A collection (poetic-edda) or a text (poetic-edda/havamal). Only a text has chapters.
CREATE TABLE work (
  id TEXT PRIMARY KEY,
  collection_id TEXT,
  group_name TEXT,
  title TEXT NOT NULL,
  english_title TEXT NOT NULL,
  emblem TEXT NOT NULL,
  extent TEXT NOT NULL,
  introduction TEXT NOT NULL,
  about TEXT NOT NULL
);

-- The normalised titles of each text, for references such as "havamal 77". The main title has rank 0.
CREATE TABLE work_name (name TEXT NOT NULL, rank INTEGER NOT NULL, work_id TEXT NOT NULL);

CREATE TABLE chapter (
  id TEXT PRIMARY KEY,
  work_id TEXT NOT NULL,
  label TEXT NOT NULL,
  heading TEXT NOT NULL,
  previous_chapter_id TEXT,
  next_chapter_id TEXT
);
CREATE INDEX chapter_by_work ON chapter (work_id);

CREATE TABLE passage (
  id TEXT PRIMARY KEY,
  chapter_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  number INTEGER,
  label TEXT NOT NULL,
  citation TEXT NOT NULL,
  speaker TEXT,
  body TEXT NOT NULL,
  -- JSON: the body split at its linked names. NULL when it has none.
  segments TEXT,
  note TEXT,
  -- The fraction of the text that precedes the end of this passage.
  progress REAL NOT NULL
);
CREATE INDEX passage_by_chapter ON passage (chapter_id);

CREATE TABLE daily_passage (passage_id TEXT PRIMARY KEY);

CREATE TABLE entry (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  category TEXT NOT NULL,
  tradition TEXT NOT NULL,
  title TEXT NOT NULL,
  english_name TEXT,
  emblem TEXT NOT NULL,
  summary TEXT NOT NULL,
  is_major INTEGER NOT NULL,
  -- Normalised title, English name, alternate names and summary, for sorting and list filters.
  search_text TEXT NOT NULL,
  body TEXT NOT NULL,
  details TEXT NOT NULL
);
CREATE INDEX entry_by_type ON entry (type, search_text);

CREATE TABLE rune (id TEXT PRIMARY KEY, script TEXT NOT NULL, summary TEXT NOT NULL, details TEXT NOT NULL);
CREATE TABLE observance (id TEXT PRIMARY KEY, tradition TEXT NOT NULL, summary TEXT NOT NULL, details TEXT NOT NULL);
CREATE TABLE quiz_question (id TEXT PRIMARY KEY, topic TEXT NOT NULL, details TEXT NOT NULL);
CREATE TABLE page (id TEXT PRIMARY KEY, details TEXT NOT NULL);
CREATE TABLE emblem (name TEXT PRIMARY KEY, path TEXT NOT NULL);

CREATE TABLE search_document (id INTEGER PRIMARY KEY, details TEXT NOT NULL);
CREATE TABLE search_group (name TEXT PRIMARY KEY, last_document_id INTEGER NOT NULL);
CREATE TABLE search_prefix (prefix TEXT PRIMARY KEY, postings TEXT NOT NULL);

CREATE TABLE content_version (hash TEXT NOT NULL);
