import { useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface Sticky {
  shows: boolean;
  onHeaderLayout?: (event: LayoutChangeEvent) => void;
  onScroll?: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Shows a list's sticky row only once its header has scrolled away. FlashList measures the header
 * only when it renders, so it would stick the first row over a header that has since grown.
 */
export function useStickyAfterHeader(hasStickyRows: boolean): Sticky {
  const [headerHeight, setHeaderHeight] = useState(0);
  const [shows, setShows] = useState(false);
  if (!hasStickyRows) return { shows };
  return {
    shows,
    onHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => setShows(nativeEvent.contentOffset.y > headerHeight),
  };
}
