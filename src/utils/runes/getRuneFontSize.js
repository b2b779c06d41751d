import { RUNE_FONT_SIZES } from '../../constants/transliteration.js';

/** Longer text is set smaller, so that a name fills its card and a paragraph fits on one. */
export function getRuneFontSize(text) {
  return RUNE_FONT_SIZES.find(({ maxLength }) => text.length <= maxLength).fontSize;
}
