import { useWindowDimensions } from 'react-native';

import { LIMITED_FONT_SCALE } from '../utils/typography';

// Both are in points at a font scale of 1, so larger text makes a window short or narrow.
const MIN_REGULAR_HEIGHT = 640;
const MIN_REGULAR_WIDTH = 350;

/** Tells whether text is so large that it needs the width of the decorations beside it. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
}

export function useIsWindowShort(minHeight = MIN_REGULAR_HEIGHT) {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minHeight;
}

export function useIsWindowNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
