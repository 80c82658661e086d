import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePurchaseDelivery, useRewardDelivery } from './deliveries';
import { useServices } from '../contexts/ServicesContext';
import { queryKeys } from '../services/api/queryKeys';

// With nothing to deliver, a run sends no request.
const SYNC_INTERVAL_MS = 120_000;

/** Delivers what the user has paid for or earned, and the server has not yet confirmed. */
export function usePurchaseSync() {
  const { billing } = useServices();
  const { deliverUnfinishedPurchases } = usePurchaseDelivery();
  const { claimSavedReward } = useRewardDelivery();
  const syncPurchases = useSyncTask(queryKeys.purchaseSync, deliverUnfinishedPurchases);
  useSyncTask(queryKeys.rewardSync, claimSavedReward);

  useEffect(() => billing.addPurchaseListener(() => syncPurchases()), [billing, syncPurchases]);
}

/** As an always stale query, `runTask` runs at launch, on foreground and on reconnection. */
function useSyncTask(queryKey, runTask) {
  const { refetch } = useQuery({
    queryKey,
    queryFn: () => runTask().then(() => null),
    staleTime: 0,
    refetchInterval: SYNC_INTERVAL_MS,
  });
  return refetch;
}
