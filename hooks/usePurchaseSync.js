import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePurchaseDelivery, useRewardDelivery } from './deliveries';
import { useServices } from '../contexts/ServicesContext';

// With nothing to deliver, a run sends no request.
const SYNC_INTERVAL_MS = 120_000;

/** Delivers what the user has paid for or earned, and the server has not yet confirmed. */
export function usePurchaseSync() {
  const { billing } = useServices();
  const syncPurchases = useSyncTask('purchases', usePurchaseDelivery().deliverUnfinishedPurchases);
  useSyncTask('reward', useRewardDelivery().claimSavedReward);

  useEffect(() => billing.addPurchaseListener(() => syncPurchases()), [billing, syncPurchases]);
}

/** As an always stale query, `runTask` runs at launch, on foreground and on reconnection. */
function useSyncTask(name, runTask) {
  const { refetch } = useQuery({
    queryKey: ['sync', name],
    queryFn: () => runTask().then(() => null),
    staleTime: 0,
    refetchInterval: SYNC_INTERVAL_MS,
  });
  return refetch;
}
