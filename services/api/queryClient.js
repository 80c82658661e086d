import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { invalidateQueriesOnPlanChange } from '../billing/planChanges';

const STALE_TIME_MS = 60_000;

export function createQueryClient({ subscribeToConnectivity }) {
  onlineManager.setEventListener(subscribeToConnectivity);
  focusManager.setEventListener(subscribeToAppFocus);
  const queryClient = new QueryClient({
    defaultOptions: {
      // A failure shows the retry banner at once.
      queries: { retry: false, staleTime: STALE_TIME_MS },
      // An edit fails when offline, instead of being queued and sent at some later time.
      mutations: { networkMode: 'always' },
    },
  });
  invalidateQueriesOnPlanChange(queryClient);
  return queryClient;
}

function subscribeToAppFocus(onChange) {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
