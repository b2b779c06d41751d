import { G, Path } from 'react-native-svg';

import { useRuntime } from '../../utils/hooks/useRuntime.js';

const EMBLEM_SIZE = 512;

/** An emblem inside a larger Svg, in the square whose top left corner is at x, y. */
export function EmblemShape({ emblem, x, y, size, isMirrored, fill }) {
  const { emblemPaths } = useRuntime();
  const scale = size / EMBLEM_SIZE;
  const transform = isMirrored
    ? `translate(${x + size} ${y}) scale(${-scale} ${scale})`
    : `translate(${x} ${y}) scale(${scale})`;
  return (
    <G transform={transform}>
      <Path d={emblemPaths.get(emblem)} fill={fill} />
    </G>
  );
}
