import { router } from 'expo-router';

import { useAccount } from './account';
import { useIsOffline } from './useIsOffline';
import { useServices } from '../contexts/ServicesContext';

/** The three ways to start a scan. Each opens the Quota sheet instead when no analysis is left. */
export function useStartScan() {
  const { photos } = useServices();
  const isQuotaExhausted = useAccount().data?.quota.remaining === 0;

  function requireQuota(startScan) {
    return () => (isQuotaExhausted ? router.navigate('/quota') : startScan());
  }

  return {
    takePhoto: requireQuota(() => router.navigate('/scan/camera')),
    importFromAlbum: requireQuota(async () => {
      if (await photos.pickPhoto()) {
        router.navigate('/scan/confirm');
      }
    }),
    typeList: requireQuota(() => router.navigate('/scan/text')),
    isDisabled: useIsOffline(),
  };
}
