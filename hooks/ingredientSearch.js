import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from './useDebouncedValue';
import { useApi } from '../contexts/SessionContext';
import { queryKeys } from '../services/api/queryKeys';

const MAX_QUERY_LENGTH = 200;

/** Searches the catalogue as the user types. The last results stay until new ones arrive. */
export function useIngredientSearch(searchText) {
  const api = useApi();
  const q = useDebouncedValue([...searchText.trim()].slice(0, MAX_QUERY_LENGTH).join(''));
  return useQuery({
    queryKey: queryKeys.ingredientSearch(q),
    queryFn: async () => (await api.GET('/ingredients', { params: { query: { q } } })).data,
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
}
