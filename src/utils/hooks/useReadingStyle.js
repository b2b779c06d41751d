import { useMemo } from 'react';

import { useSetting } from './useSetting.js';
import { READING_LINE_HEIGHT_RATIO } from '../../constants/typography.js';

/** The fontSize and lineHeight for the user's reading size. */
export function useReadingStyle() {
  const fontSize = useSetting('readingFontSize');
  return useMemo(
    () => ({ fontSize, lineHeight: Math.round(fontSize * READING_LINE_HEIGHT_RATIO) }),
    [fontSize],
  );
}
