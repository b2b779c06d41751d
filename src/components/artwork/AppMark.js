import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../utils/hooks/useTheme.js';
import { APP_MARK_VIEW_BOX, buildAppMarkPaths } from '../../utils/runes/buildAppMarkPaths.js';

export function AppMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={APP_MARK_VIEW_BOX}>
      {buildAppMarkPaths().map(({ path, strokeWidth }) => (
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
