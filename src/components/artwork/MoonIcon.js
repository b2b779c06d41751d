import Svg, { Circle, G, Path } from 'react-native-svg';

import { MOON_COLORS } from '../../constants/artwork.js';
import { useSetting } from '../../utils/hooks/useSetting.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

const RADIUS = 46;

/** The lit part of a waxing moon, as seen from the northern hemisphere: the limb, then the terminator. */
function buildLitPath(cycleFraction) {
  const terminatorX = RADIUS * Math.cos(cycleFraction * 2 * Math.PI);
  const sweepFlag = terminatorX > 0 ? 0 : 1;
  return `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}A${Math.abs(terminatorX).toFixed(2)} ${RADIUS} 0 0 ${sweepFlag} 0 ${-RADIUS}`;
}

/** cycleFraction is 0 at new moon and 0.5 at full moon. The southern hemisphere sees it mirrored. */
export function MoonIcon({ cycleFraction, size }) {
  const { colors, isDark } = useTheme();
  const isSouthern = useSetting('hemisphere') === 'south';
  const isLitOnLeft = cycleFraction > 0.5 !== isSouthern;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={RADIUS} fill={MOON_COLORS.shadow} />
      <G
        testID={isLitOnLeft ? 'moon-lit-left' : 'moon-lit-right'}
        transform={isLitOnLeft ? 'scale(-1 1)' : undefined}
      >
        <Path
          d={buildLitPath(cycleFraction)}
          fill={isDark ? MOON_COLORS.light : MOON_COLORS.lightOnVellum}
        />
      </G>
      <Circle
        r={RADIUS}
        fill="none"
        stroke={colors.textSecondary}
        strokeOpacity={0.6}
        strokeWidth={Math.min(8, 90 / size)}
      />
    </Svg>
  );
}
