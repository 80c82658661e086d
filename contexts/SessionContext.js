import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';
import { createSessionManager } from '../services/session/sessionManager';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [sessionManager] = useState(() => createSessionManager(services));
  return (
    <SessionContext value={sessionManager}>
      <QueryClientProvider client={sessionManager.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

/** @returns {ReturnType<typeof createSessionManager>} */
export function useSessionManager() {
  return use(SessionContext);
}

export function useSession() {
  const { addSessionListener, getSession } = useSessionManager();
  return useSyncExternalStore(addSessionListener, getSession);
}

export function useApi() {
  return useSessionManager().api;
}
