import Svg, { Circle, G, Path } from 'react-native-svg';

import { VEGVISIR_ICON_MARK, VEGVISIR_STAVES } from '../../constants/vegvisir.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

const MAX_ICON_SIZE = 64;

/** color is a theme token. */
export function Vegvisir({ size, color = 'accent' }) {
  const tint = useTheme().colors[color];
  const isIcon = size <= MAX_ICON_SIZE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-102 -102 204 204">
      {VEGVISIR_STAVES.map(({ terminal, marks, dots }, index) => (
        <G key={index} transform={`rotate(${(index * 360) / VEGVISIR_STAVES.length})`}>
          <Path
            d={terminal + (isIcon ? VEGVISIR_ICON_MARK : marks)}
            fill="none"
            stroke={tint}
            strokeWidth={isIcon ? 7.5 : 2.3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {!isIcon && dots.map(([x, y]) => <Circle key={x} cx={x} cy={y} r={1.8} fill={tint} />)}
        </G>
      ))}
    </Svg>
  );
}
