import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../contexts/SessionContext';
import { invalidateAlerts } from '../services/api/analysisCache';
import { queryKeys } from '../services/api/queryKeys';

export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: async () => (await api.GET('/account')).data,
  });
}

/** Saves a whole profile. While it is pending, `variables` is the profile to show. */
export function useSaveProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Quick successive changes reach the server in the order they were made.
    scope: { id: 'profile' },
    mutationFn: async (profile) => (await api.PUT('/account/profile', { body: profile })).data,
    onSuccess: (profile) => {
      queryClient.setQueryData(queryKeys.account, (account) => account && { ...account, profile });
      invalidateAlerts(queryClient);
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
  });
}
