import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useApi } from '../contexts/SessionContext';
import { createRewardDelivery } from '../services/ads/rewardDelivery';
import { createPurchaseDelivery } from '../services/billing/purchaseDelivery';

export function usePurchaseDelivery() {
  const { billing } = useServices();
  return createPurchaseDelivery({ billing, api: useApi(), queryClient: useQueryClient() });
}

export function useRewardDelivery() {
  const { cacheStorage: storage, createUuid } = useServices();
  return createRewardDelivery({
    storage,
    createUuid,
    api: useApi(),
    queryClient: useQueryClient(),
  });
}
