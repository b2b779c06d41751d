// Hermes has no Intl.Segmenter. This keeps flags, combining marks and emoji sequences whole.
const CHARACTER_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|\r\n|\n|[^](?:[\p{M}\u200c\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d\S?)*/gu;

/** Splits text into the characters that a reader sees. */
export function splitCharacters(text) {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** Soft hyphens, zero-width spaces and direction marks are invisible in pasted text. */
export function removeInvisibleCharacters(text) {
  return text.replace(/[\u00ad\u200b\u200c\u200e\u200f\u2060\ufeff]/g, '');
}
