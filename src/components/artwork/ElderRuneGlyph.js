import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../utils/hooks/useTheme.js';
import { getElderRune } from '../../utils/runes/getElderRune.js';
import { buildStrokePath, transformStrokes } from '../../utils/runes/strokePaths.js';

/** An Elder rune drawn from its strokes, in a square of the given size. color is a theme token. */
export function ElderRuneGlyph({ runeId, size, color = 'accent', isReversed = false }) {
  const { colors } = useTheme();
  const strokes = transformStrokes(getElderRune(runeId).strokes, {
    x: 56,
    y: 56,
    height: 100,
    angle: isReversed ? 180 : 0,
  });
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 112 112">
      <Path
        d={buildStrokePath(strokes)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={size < 48 ? 9 : 7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
