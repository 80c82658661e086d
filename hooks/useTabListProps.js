import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';

import { usePullToRefresh } from './usePullToRefresh';
import { useScrollProps } from '../contexts/ScreenInsetsContext';

// Each swipeable row has native gesture handlers, so fewer stay mounted than the default 21 screens.
const MOUNTED_SCREEN_COUNT = 7;

/** The props of a tab's virtualized list: pull to refresh, and a press on its tab scrolls up. */
export function useTabListProps(queries) {
  const ref = useRef(null);
  useScrollToTop(ref);
  return {
    ...useScrollProps(),
    ref,
    refreshControl: usePullToRefresh(queries),
    windowSize: MOUNTED_SCREEN_COUNT,
    // On Android, clipping would detach the header's search field and close the keyboard.
    removeClippedSubviews: false,
  };
}
