import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';
import { createScanStore } from '../services/scan/scanStore';

const ScanContext = createContext(null);

export function ScanProvider({ children }) {
  const { photos } = useServices();
  const [scanStore] = useState(() => createScanStore(photos.deleteTemporaryFile));
  const isSignedOut = useSession() === null;

  // An app that was killed during a scan has left its photos in the cache.
  useEffect(() => {
    photos.deleteAllTemporaryFiles();
  }, [photos]);

  // Submitted text is retained for a retry, and must not outlive a deleted account.
  useEffect(() => {
    if (isSignedOut) {
      scanStore.resetState();
    }
  }, [isSignedOut, scanStore]);

  return <ScanContext value={scanStore}>{children}</ScanContext>;
}

/** @returns {ReturnType<typeof createScanStore>} */
export function useScanStore() {
  return use(ScanContext);
}

export function useScanState() {
  const { addListener, getState } = useScanStore();
  return useSyncExternalStore(addListener, getState);
}
