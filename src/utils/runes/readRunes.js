import { READINGS_BY_SCRIPT } from '../../constants/runeReadings.js';

const GLYPHS = /[\u1681-\u169a\u16a0-\u16ea]/g;
const DIVIDERS = /[ \u1680᛫᛬᛭]+/g;

const LETTERS_BY_SCRIPT = Object.entries(READINGS_BY_SCRIPT).map(([script, readings]) => ({
  script,
  lettersByGlyph: new Map(readings.split(' ').map((reading) => [reading[0], reading.slice(1)])),
}));

/** Whether text has more runes and Ogham letters than Latin ones. */
export function isRunicText(text) {
  return (text.match(GLYPHS)?.length ?? 0) > (text.match(/[a-z]/gi)?.length ?? 0);
}

/**
 * Returns { script, latinText }. script is the one that has most of the glyphs, and preferredScript
 * wins a tie. A glyph that it lacks is read in another script.
 */
export function readRunes(text, preferredScript) {
  const glyphs = text.match(GLYPHS) ?? [];
  const rankedScripts = LETTERS_BY_SCRIPT.map((entry) => {
    const glyphCount = glyphs.filter((glyph) => entry.lettersByGlyph.has(glyph)).length;
    return { ...entry, score: glyphCount + (entry.script === preferredScript ? 0.5 : 0) };
  }).sort((first, second) => second.score - first.score);

  function readGlyph(glyph) {
    const entry = rankedScripts.find(({ lettersByGlyph }) => lettersByGlyph.has(glyph));
    return entry?.lettersByGlyph.get(glyph) ?? glyph;
  }

  const latinText = text.replace(/[᚛᚜]/g, '').replace(GLYPHS, readGlyph).replace(DIVIDERS, ' ');
  return { script: rankedScripts[0].script, latinText: latinText.trim() };
}
