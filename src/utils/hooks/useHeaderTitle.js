import { useState } from 'react';

// The large title of a detail screen has scrolled out of view at about this offset.
const TITLE_OFFSET = 230;

/** headerTitle is title once the large title has scrolled away. scrollProps go on the scroll view. */
export function useHeaderTitle(title) {
  const [isTitleInHeader, setIsTitleInHeader] = useState(false);
  const onScroll = (event) => setIsTitleInHeader(event.nativeEvent.contentOffset.y > TITLE_OFFSET);
  return {
    headerTitle: isTitleInHeader && title,
    scrollProps: { scrollEventThrottle: 50, onScroll },
  };
}
