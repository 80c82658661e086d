import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../utils/theme';

/** Returns the distance from the bottom edge at which floating elements and footers rest. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom, sizes.floatingInset);
}
