import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOffline } from './useIsOffline';
import { colors } from '../utils/theme';

/** Returns a `refreshControl` that refetches `queries`. Background refetches do not show it. */
export function usePullToRefresh(queries) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();

  async function refetchQueries() {
    setIsRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && !isOffline}
      onRefresh={refetchQueries}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
    />
  );
}
