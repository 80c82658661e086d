import { skipToken, useIsMutating, useQuery } from '@tanstack/react-query';

import { mutationKeys, queryKeys } from '../services/api/queryKeys';

/** Tells whether the profile or the blacklist changed after any of `analyses` was fetched. */
export function useHasStaleAlerts(analyses) {
  const { data: changedAt = 0 } = useQuery({
    queryKey: queryKeys.alertCriteriaChangedAt,
    queryFn: skipToken,
  });
  return analyses.some(({ fetchedAt }) => fetchedAt < changedAt);
}

/** Like `useHasStaleAlerts`, and also true while such a change is still being saved. */
export function useIsAwaitingAlerts(analyses) {
  const blacklistChangeCount = useIsMutating({ mutationKey: mutationKeys.blacklistChange });
  const profileChangeCount = useIsMutating({ mutationKey: mutationKeys.profileChange });
  return useHasStaleAlerts(analyses) || blacklistChangeCount + profileChangeCount > 0;
}
