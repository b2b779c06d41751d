export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULTS_PER_GROUP = 50;

// The key order breaks ties between groups whose best results rank equally.
export const SEARCH_GROUP_LABELS = {
  reference: 'Go to',
  entry: 'Lore',
  rune: 'Runes',
  work: 'Works and poems',
  observance: 'Observances',
  passage: 'In the texts',
  note: 'Your journal',
};

// A lower rank sorts first. Each value is also an index into a search_prefix.postings array.
export const MATCH_RANKS = {
  titleWord: 0,
  altNameWord: 1,
  titlePrefix: 2,
  altNamePrefix: 3,
  bodyWord: 4,
  bodyPrefix: 5,
};

// Letters that Unicode decomposition leaves unchanged.
export const FOLDED_LETTERS = { þ: 'th', ð: 'd', æ: 'ae', ø: 'o', œ: 'oe', ß: 'ss', ł: 'l' };

// Words that people add to a reference, as in "the havamal stanza 77".
export const REFERENCE_FILLER_WORDS = ['the', 'stanza', 'verse', 'chapter', 'st', 'ch', 'v'];

export const SEARCH_PROMPT = 'Search everything';
export const SUGGESTED_QUERIES = ['Odin', 'Hávamál 77', 'Yggdrasil', 'friend', 'Yule', 'Algiz'];
