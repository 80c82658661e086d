import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi, useSessionManager } from '../contexts/SessionContext';
import { useShowToast } from '../contexts/ToastContext';
import { t } from '../i18n';
import { invalidateAlerts } from '../services/api/analysisCache';
import { mutationKeys, queryKeys } from '../services/api/queryKeys';

export function useAccount() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function fetchAccount() {
    const { data: account } = await api.GET('/account');
    const cachedProfile = getCachedProfile(queryClient);
    // The profile also changes on another phone, and by a save whose reply was lost.
    if (cachedProfile && !areProfilesEqual(cachedProfile, account.profile)) {
      invalidateAlerts(queryClient);
    }
    return account;
  }

  return useQuery({ queryKey: queryKeys.account, queryFn: fetchAccount });
}

/** Saves some or all of the profile's flags. The account must be loaded. */
export function useSaveProfile({ onError } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: mutationKeys.profileChange,
    // Saves run one at a time, so each builds on the last profile that the server confirmed.
    scope: { id: 'profile' },
    mutationFn: async (changedFlags) => {
      const body = { ...getCachedProfile(queryClient), ...changedFlags };
      return (await api.PUT('/account/profile', { body })).data;
    },
    onSuccess: (profile) => {
      queryClient.setQueryData(queryKeys.account, (account) => account && { ...account, profile });
      invalidateAlerts(queryClient);
    },
    onError,
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
  });
}

/** Returns `savedProfile` with the changes that are still being saved. A failed one drops out. */
export function useOptimisticProfile(savedProfile) {
  const pendingChanges = useMutationState({
    filters: { mutationKey: mutationKeys.profileChange, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return Object.assign({}, savedProfile, ...pendingChanges);
}

export function useDeleteAccount() {
  const { deleteAccount } = useSessionManager();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('account.deletion.done')),
  });
}

function getCachedProfile(queryClient) {
  return queryClient.getQueryData(queryKeys.account)?.profile;
}

function areProfilesEqual(first, second) {
  return Object.keys(first).every((flag) => first[flag] === second[flag]);
}
