import Svg, { Path } from 'react-native-svg';

import { APP_MARK_PATHS } from '../../constants/appMark.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

export function AppMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {APP_MARK_PATHS.map(({ path, strokeWidth }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={colors.accent}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
