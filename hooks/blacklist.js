import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '../contexts/SessionContext';
import { useShowToast } from '../contexts/ToastContext';
import { invalidateAlerts } from '../services/api/analysisCache';
import { ignoreNotFound } from '../services/api/ApiError';
import { mutationKeys, queryKeys } from '../services/api/queryKeys';
import { addEntry, findEntry, removeEntry } from '../utils/blacklistEntries';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * Reads the blacklist with the pending changes applied. The cache holds only what the server has
 * confirmed, so a failed change needs no rollback and never reaches the offline copy.
 */
export function useBlacklist() {
  const api = useApi();
  const pendingChanges = useMutationState({
    filters: { mutationKey: mutationKeys.blacklistChange, status: 'pending' },
    select: ({ meta, state }) => ({ applyChange: meta.applyChange, target: state.variables }),
  });
  return useQuery({
    queryKey: queryKeys.blacklist,
    queryFn: async () => (await api.GET('/blacklist')).data,
    select: useCallback(
      (entries) =>
        pendingChanges.reduce(
          (list, { applyChange, target }) => applyChange(list, target),
          entries,
        ),
      [pendingChanges],
    ),
  });
}

export function useIngredientFamilies() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.ingredientFamilies,
    queryFn: async () => (await api.GET('/ingredient-families')).data,
  });
}

/** `mutate` takes `{ ingredient }` or `{ family }`. */
export function useAddBlacklistEntry() {
  const api = useApi();
  return useBlacklistChange(addEntry, async ({ ingredient, family }) => {
    const body = family ? { familyId: family.id } : { ingredientId: ingredient.id };
    return (await api.POST('/blacklist', { body })).data;
  });
}

/** `mutate` takes an entry, which may still be waiting for its own addition. */
export function useDeleteBlacklistEntry() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useBlacklistChange(removeEntry, async (entry) => {
    const storedEntry = findEntry(queryClient.getQueryData(queryKeys.blacklist) ?? [], entry);
    if (storedEntry) {
      await api
        .DELETE('/blacklist/{entry_id}', { params: { path: { entry_id: storedEntry.id } } })
        .catch(ignoreNotFound);
    }
    return entry;
  });
}

/** `sendChange(target)` resolves to the entry that `applyChange(entries, entry)` takes. */
function useBlacklistChange(applyChange, sendChange) {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationKey: mutationKeys.blacklistChange,
    meta: { applyChange },
    // Changes are sent one at a time, so a deletion knows the id that the addition returned.
    scope: { id: 'blacklist' },
    mutationFn: sendChange,
    onSuccess: async (entry) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.blacklist });
      queryClient.setQueryData(
        queryKeys.blacklist,
        (entries) => entries && applyChange(entries, entry),
      );
      invalidateAlerts(queryClient);
    },
    onError: (error) => {
      showToast(getErrorMessage(error));
      // The server may have applied a change whose reply was lost.
      queryClient.invalidateQueries({ queryKey: queryKeys.analyses });
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.blacklist });
    },
  });
}
