import { buildStrokePath, transformStrokes } from './strokePaths.js';
import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';
import {
  ELDER_GLYPHS,
  GLYPH_PATHS,
  OGHAM_AICMI,
  OGHAM_SCORE_SPACING,
  OGHAM_STEM_PATH,
} from '../../constants/glyphPaths.js';

export function isOghamGlyph(glyph) {
  return /^[\u1681-\u169a]/.test(glyph);
}

function buildScorePath(glyph) {
  const { glyphs, left, right, rise } = OGHAM_AICMI.find((aicme) => aicme.glyphs.includes(glyph));
  const scoreCount = glyphs.indexOf(glyph) + 1;
  const scores = Array.from({ length: scoreCount }, (_, index) => {
    const y = 50 + (index - (scoreCount - 1) / 2) * OGHAM_SCORE_SPACING;
    return `M${left} ${y - rise}L${right} ${y + rise}`;
  });
  return scores.join('');
}

/** The SVG path of a rune or Ogham letter, on a grid 100 high and centred on x = 0. */
export function getGlyphPath(glyph) {
  if (isOghamGlyph(glyph)) {
    return OGHAM_STEM_PATH + (GLYPH_PATHS[glyph] ?? buildScorePath(glyph));
  }
  const elderRune = ELDER_FUTHARK[ELDER_GLYPHS.indexOf(glyph)];
  return elderRune
    ? buildStrokePath(transformStrokes(elderRune.strokes, { x: 0, y: 50, height: 100 }))
    : GLYPH_PATHS[glyph];
}
