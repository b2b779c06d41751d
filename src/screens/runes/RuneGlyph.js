import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../utils/hooks/useTheme.js';
import { getGlyphPath, isOghamGlyph } from '../../utils/runes/getGlyphPath.js';

/** A letter of any of the four scripts, drawn in a square of the given size. color is a theme token. */
export function RuneGlyph({ glyph, size, color = 'accent' }) {
  const { colors } = useTheme();
  // Ogham scores lie close together, so they need a finer line.
  const strokeWidth = (isOghamGlyph(glyph) ? 5 : 7) + (size < 48 ? 1.5 : 0);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-56 -6 112 112">
      <Path
        d={getGlyphPath(glyph)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
