import { ELDER_GLYPHS } from '../../../src/constants/glyphPaths.js';
import { RUNE_SCRIPTS } from '../../../src/constants/runeScripts.js';
import { listRunes } from '../../../src/utils/database/runeRepository.js';
import { getGlyphPath } from '../../../src/utils/runes/getGlyphPath.js';
import { getContentDatabase } from '../../support/databases.js';

test.each(Object.keys(RUNE_SCRIPTS))(
  'draws each %s glyph with a path of its own',
  async (script) => {
    const runes = await listRunes(getContentDatabase(), script);
    const glyphs = new Set(
      runes.flatMap(({ glyph, shortTwigGlyph = glyph }) => [glyph, shortTwigGlyph]),
    );

    const paths = [...glyphs].map(getGlyphPath).filter((path) => /^M[-\d]/.test(path));

    expect(new Set(paths).size).toBe(glyphs.size);
  },
);

test('lists the Elder glyphs in the order of the content', async () => {
  const runes = await listRunes(getContentDatabase(), 'elder');

  expect(runes.map(({ glyph }) => glyph).join('')).toBe(ELDER_GLYPHS);
});
