import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 240;

/** True when the font scale leaves too little width for text beside a fixed-width column. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
