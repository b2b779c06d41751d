import Bar from 'react-native-progress/Bar';

import { useTheme } from '../utils/hooks/useTheme.js';

/** progress runs from 0 to 1. The bar fills the width of its parent. */
export function ProgressBar({ label, progress, color = 'accent', style }) {
  const { colors } = useTheme();
  return (
    <Bar
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      progress={progress}
      animated={false}
      width={null}
      height={6}
      borderWidth={0}
      borderRadius={3}
      color={colors[color]}
      unfilledColor={colors.surfaceRaised}
      style={style}
    />
  );
}
