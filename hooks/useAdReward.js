import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useRewardDelivery } from './deliveries';
import { useServices } from '../contexts/ServicesContext';
import { queryKeys } from '../services/api/queryKeys';
import { playSuccessHaptic } from '../utils/haptics';

/** Loads an ad if `isEnabled`. The caller renders an `AdPlayer` while `playback` is set. */
export function useAdReward({ isEnabled }) {
  const { rewardedAds } = useServices();
  const delivery = useRewardDelivery();
  const [playback, setPlayback] = useState(null);
  const adQuery = useQuery({
    queryKey: queryKeys.rewardedAd,
    queryFn: () => rewardedAds.load(),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
  const unclaimedQuery = useQuery({
    queryKey: queryKeys.unclaimedReward,
    queryFn: delivery.hasUnclaimedReward,
    networkMode: 'always',
  });
  const claim = useMutation({
    mutationFn: delivery.claimSavedReward,
    onSuccess: playSuccessHaptic,
  });
  const viewing = useMutation({ mutationFn: showAd });

  async function showAd() {
    const result = await rewardedAds.show(setPlayback);
    setPlayback(null);
    if (result.rewarded) {
      await delivery.saveReward();
      claim.mutate();
    } else {
      adQuery.refetch();
    }
    return result;
  }

  return {
    playback,
    isLoadingAd: adQuery.isFetching,
    isAdReady: isEnabled && adQuery.data === true,
    isBusy: viewing.isPending || claim.isPending,
    hasUnclaimedReward: unclaimedQuery.data === true,
    lastResult: viewing.data,
    error: viewing.error ?? claim.error,
    watchAd: () => viewing.mutate(),
    claimReward: () => claim.mutate(),
  };
}
