import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme.js';

const MAX_DIAL_SIZE = 500;

/** The diameter of a dial that fits between the margins and takes at most heightFraction of the window. */
export function useDialSize(heightFraction) {
  const { width, height } = useWindowDimensions();
  return Math.floor(Math.min(width - 2 * SPACING.screen, height * heightFraction, MAX_DIAL_SIZE));
}
