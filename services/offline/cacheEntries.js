import { partialMatchKey } from '@tanstack/react-query';

import { packHistoryPage, unpackHistoryPage } from './historyPages';
import { queryKeys } from '../api/queryKeys';

/** Five pages of 20 hold the newest 100 results. */
export const OFFLINE_HISTORY_PAGE_COUNT = 5;

// Android's AsyncStorage holds 6 MB in all, and cannot read an entry of about 2 MB.
const MAX_ENTRY_BYTES = 1_800_000;
const MAX_TOTAL_BYTES = 5_000_000;

const SINGLE_ENTRY_QUERIES = [
  { name: 'account', queryKey: queryKeys.account, isValid: (data) => data.quota && data.profile },
  { name: 'criteria', queryKey: queryKeys.alertCriteriaChangedAt, isValid: Number.isFinite },
  { name: 'blacklist', queryKey: queryKeys.blacklist, isValid: Array.isArray },
  { name: 'families', queryKey: queryKeys.ingredientFamilies, isValid: Array.isArray },
];
const HISTORY_PAGE_NAMES = Array.from(
  { length: OFFLINE_HISTORY_PAGE_COUNT },
  (_, pageIndex) => `history.${pageIndex}`,
);

export const OFFLINE_QUERY_KEYS = [
  ...SINGLE_ENTRY_QUERIES.map(({ queryKey }) => queryKey),
  queryKeys.history(),
];

export function hasOfflineCopy(queryKey) {
  return OFFLINE_QUERY_KEYS.some((offlineKey) => partialMatchKey(queryKey, offlineKey));
}

/** Returns JSON values by entry name. Over the size limits, the oldest results are left out. */
export function serializeEntries(queryClient) {
  const pages = queryClient.getQueryData(queryKeys.history())?.pages ?? [];
  const entries = [
    ...SINGLE_ENTRY_QUERIES.map(({ name, queryKey }) => [name, queryClient.getQueryData(queryKey)]),
    ...HISTORY_PAGE_NAMES.map((name, index) => [
      name,
      pages[index] && packHistoryPage(pages[index]),
    ]),
  ];
  const values = new Map();
  let totalBytes = 0;
  for (const [name, data] of entries.filter((entry) => entry[1] !== undefined)) {
    const value = JSON.stringify(data);
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount <= MAX_ENTRY_BYTES && totalBytes + byteCount <= MAX_TOTAL_BYTES) {
      values.set(name, value);
      totalBytes += byteCount;
    }
  }
  return values;
}

/** Puts the readable `values` into the query cache, marked stale so that they are refetched. */
export function restoreEntries(queryClient, values) {
  for (const { name, queryKey, isValid } of SINGLE_ENTRY_QUERIES) {
    const data = parseEntry(values.get(name), (parsed) => (isValid(parsed) ? parsed : undefined));
    queryClient.setQueryData(queryKey, data);
  }
  const pages = HISTORY_PAGE_NAMES.map((name) =>
    parseEntry(values.get(name), unpackHistoryPage),
  ).filter(Boolean);
  if (pages.length > 0) {
    const pageParams = [null, ...pages.slice(0, -1).map((page) => page.nextCursor)];
    queryClient.setQueryData(queryKeys.history(), { pages, pageParams });
  }
  queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Returns undefined for a missing or corrupt `value`. */
function parseEntry(value, decodeData) {
  try {
    return decodeData(JSON.parse(value));
  } catch {
    return undefined;
  }
}
