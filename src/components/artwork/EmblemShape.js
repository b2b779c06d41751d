import { G, Path } from 'react-native-svg';

import { useRuntime } from '../../utils/hooks/useRuntime.js';

const EMBLEM_SIZE = 512;

/** An emblem inside a larger Svg, in the square whose top left corner is at x, y. */
export function EmblemShape({ emblem, x, y, size, fill }) {
  const { emblemPaths } = useRuntime();
  return (
    <G transform={`translate(${x} ${y}) scale(${size / EMBLEM_SIZE})`}>
      <Path d={emblemPaths.get(emblem)} fill={fill} />
    </G>
  );
}
