import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/**
 * Returns the adapters that the entry point handed in.
 *
 * @returns {typeof import('../services/device/deviceServices').deviceServices}
 */
export function useServices() {
  return use(ServicesContext);
}
