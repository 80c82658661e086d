import { useAccount } from './account';
import { useHistory, useNextPageFetch } from './analyses';
import { useBlacklist, useIngredientFamilies } from './blacklist';
import { OFFLINE_HISTORY_PAGE_COUNT } from '../services/offline/cacheEntries';

/** Observes every query that has an offline copy, so each stays current without being opened. */
export function useOfflinePrefetch() {
  useAccount();
  useBlacklist();
  useIngredientFamilies();
  const historyQuery = useHistory();
  useNextPageFetch(historyQuery, historyQuery.data?.pageCount < OFFLINE_HISTORY_PAGE_COUNT);
}
