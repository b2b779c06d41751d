import { Path } from 'react-native-svg';

import { Medallion, MEDALLION_RING_RADIUS } from '../../../components/artwork/Medallion.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';
import { getGlyphPath, isOghamGlyph } from '../../../utils/runes/getGlyphPath.js';
import { RuneGlyph } from '../RuneGlyph.js';

const SIZE = 192;

function getRingTransform(glyph, angle) {
  // Ogham is turned so that the stem lines of its letters join into one circle.
  const orientation = isOghamGlyph(glyph) ? 'rotate(90) scale(0.21)' : 'scale(0.12)';
  return `rotate(${angle}) translate(0 ${-MEDALLION_RING_RADIUS}) ${orientation} translate(0 -50)`;
}

/** A letter inside a ring of its own row, in which it is highlighted. color is a theme token. */
export function RowMedallion({ glyph, rowGlyphs, color }) {
  const { colors } = useTheme();
  const ring = rowGlyphs.map((rowGlyph, index) => (
    <Path
      key={rowGlyph}
      d={getGlyphPath(rowGlyph)}
      transform={getRingTransform(rowGlyph, (index * 360) / rowGlyphs.length)}
      stroke={rowGlyph === glyph ? colors.textPrimary : colors[color]}
      strokeWidth={isOghamGlyph(rowGlyph) ? 5.5 : 10}
    />
  ));
  return (
    <Medallion size={SIZE} color={color} ring={ring}>
      <RuneGlyph glyph={glyph} size={SIZE / 2} color={color} />
    </Medallion>
  );
}
