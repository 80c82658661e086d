import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';
import { createScanStore } from '../services/scan/scanStore';

const ScanContext = createContext(null);

export function ScanProvider({ children }) {
  const { photos } = useServices();
  const [scanStore] = useState(() => createScanStore(photos.deleteTemporaryFile));

  // An app that was killed during a scan has left its photos in the cache.
  useEffect(() => {
    photos.deleteAllTemporaryFiles();
  }, [photos]);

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
