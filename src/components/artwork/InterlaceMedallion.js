import { Path } from 'react-native-svg';

import { Medallion, MEDALLION_RING_RADIUS } from './Medallion.js';

const CROSSING_COUNT = 28;
const AMPLITUDE = 6.5;
const POINTS_PER_STRAND = 14;
// The part of the distance between two crossings that is left blank where a strand passes under.
const UNDERPASS_GAP = 0.17;

/** One visible piece of the plait: from one underpass, over the next crossing, to the following underpass. */
function buildStrandPath(crossingIndex) {
  const points = Array.from({ length: POINTS_PER_STRAND }, (_, index) => {
    const offset = ((2 * index) / (POINTS_PER_STRAND - 1) - 1) * (1 - UNDERPASS_GAP);
    const angle = ((crossingIndex + offset) * 2 * Math.PI) / CROSSING_COUNT;
    const radius = MEDALLION_RING_RADIUS + AMPLITUDE * Math.sin(offset * Math.PI);
    return `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

const PLAIT_PATH = Array.from({ length: CROSSING_COUNT }, (_, index) =>
  buildStrandPath(index),
).join('');

/** A plaited ring around children: the Medallion of traditions that did not use runes. */
export function InterlaceMedallion(props) {
  return (
    <Medallion ring={<Path d={PLAIT_PATH} strokeWidth={2} strokeLinecap="butt" />} {...props} />
  );
}
