import { createContext, use } from 'react';

import { sizes } from '../utils/theme';

export const ScreenInsetsContext = createContext(null);

/** Returns the props that keep a scroll view inside a `Screen` clear of its bars. */
export function useScrollProps() {
  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: sizes.pageMargin,
      ...use(ScreenInsetsContext),
    },
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
  };
}
