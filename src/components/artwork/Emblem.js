import Svg, { Path } from 'react-native-svg';

import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

/** name is a game-icons name that the content or EMBLEMS uses. color is a theme token or a colour value. */
export function Emblem({ name, size, color = 'accent' }) {
  const { colors } = useTheme();
  const { emblemPaths } = useRuntime();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
      <Path d={emblemPaths.get(name)} fill={colors[color] ?? color} />
    </Svg>
  );
}
