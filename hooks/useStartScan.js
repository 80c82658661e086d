import { router } from 'expo-router';

import { useAccount } from './account';
import { useAddPhoto } from './useAddPhoto';
import { useIsOffline } from './useIsOffline';

/** The three ways to start a scan. Each opens the Quota sheet instead when no analysis is left. */
export function useStartScan() {
  const { addFromAlbum, pendingSource } = useAddPhoto(() => router.navigate('/scan/confirm'));
  const isQuotaExhausted = useAccount().data?.quota.remaining === 0;

  function requireQuota(startScan) {
    return () => (isQuotaExhausted ? router.navigate('/quota') : startScan());
  }

  return {
    takePhoto: requireQuota(() => router.navigate('/scan/camera')),
    importFromAlbum: requireQuota(addFromAlbum),
    typeList: requireQuota(() => router.navigate('/scan/text')),
    isImporting: pendingSource === 'album',
    isDisabled: useIsOffline(),
  };
}
