import { partialMatchKey } from '@tanstack/react-query';
import * as v from 'valibot';

import {
  accountSchema,
  blacklistSchema,
  changeTimeSchema,
  familiesSchema,
  historyPageSchema,
} from './entrySchemas';
import { packHistoryPage, unpackHistoryPage } from './historyPages';
import { queryKeys } from '../api/queryKeys';

/** Five pages of 20 hold the newest 100 results. */
export const OFFLINE_HISTORY_PAGE_COUNT = 5;

// Android's AsyncStorage holds 6 MB in all, and cannot read an entry of about 2 MB.
const MAX_ENTRY_BYTES = 1_800_000;
const MAX_TOTAL_BYTES = 5_000_000;

const SINGLE_ENTRY_QUERIES = [
  { name: 'account', queryKey: queryKeys.account, schema: accountSchema },
  { name: 'criteria', queryKey: queryKeys.alertCriteriaChangedAt, schema: changeTimeSchema },
  { name: 'blacklist', queryKey: queryKeys.blacklist, schema: blacklistSchema },
  { name: 'families', queryKey: queryKeys.ingredientFamilies, schema: familiesSchema },
];
const HISTORY_PAGE_NAMES = Array.from(
  { length: OFFLINE_HISTORY_PAGE_COUNT },
  (_, pageIndex) => `history.${pageIndex}`,
);

export const OFFLINE_QUERY_KEYS = [
  ...SINGLE_ENTRY_QUERIES.map(({ queryKey }) => queryKey),
  queryKeys.history(),
];

// Query data keeps its identity until it changes, so a poll encodes one page instead of all.
const encodingsByPage = new WeakMap();

export function hasOfflineCopy(queryKey) {
  return OFFLINE_QUERY_KEYS.some((offlineKey) => partialMatchKey(queryKey, offlineKey));
}

/** Returns JSON values by entry name. Over the size limits, the oldest results are left out. */
export function serializeEntries(queryClient) {
  const entries = [...encodeSingleEntries(queryClient), ...encodeHistoryEntries(queryClient)];
  const values = new Map();
  let totalBytes = 0;
  for (const { name, value, byteCount } of entries) {
    totalBytes += byteCount;
    if (totalBytes > MAX_TOTAL_BYTES) {
      break;
    }
    values.set(name, value);
  }
  return values;
}

function encodeSingleEntries(queryClient) {
  return SINGLE_ENTRY_QUERIES.flatMap(({ name, queryKey }) => {
    const data = queryClient.getQueryData(queryKey);
    return data === undefined ? [] : { name, ...encodeData(data) };
  });
}

function encodeHistoryEntries(queryClient) {
  const pages = queryClient.getQueryData(queryKeys.history())?.pages ?? [];
  const entries = pages.slice(0, OFFLINE_HISTORY_PAGE_COUNT).map((page, index) => {
    if (!encodingsByPage.has(page)) {
      encodingsByPage.set(page, encodePage(page));
    }
    return { name: HISTORY_PAGE_NAMES[index], ...encodingsByPage.get(page) };
  });
  // Pages after a truncated one would leave a gap in History.
  const truncatedIndex = entries.findIndex(({ isTruncated }) => isTruncated);
  return truncatedIndex === -1 ? entries : entries.slice(0, truncatedIndex + 1);
}

/** Halves a page, keeping its newest items, until it is within MAX_ENTRY_BYTES. */
function encodePage(page) {
  const encoding = encodeData(packHistoryPage(page));
  if (encoding.byteCount <= MAX_ENTRY_BYTES) {
    return encoding;
  }
  const items = page.items.slice(0, Math.floor(page.items.length / 2));
  return { ...encodePage({ ...page, items }), isTruncated: true };
}

function encodeData(data) {
  const value = JSON.stringify(data);
  return { value, byteCount: new TextEncoder().encode(value).length };
}

/** Puts the readable `values` into the query cache, marked stale so that they are refetched. */
export function restoreEntries(queryClient, values) {
  for (const { name, queryKey, schema } of SINGLE_ENTRY_QUERIES) {
    queryClient.setQueryData(queryKey, parseEntry(values.get(name), schema));
  }
  const pages = HISTORY_PAGE_NAMES.flatMap(
    (name) => parseEntry(values.get(name), historyPageSchema, unpackHistoryPage) ?? [],
  );
  if (pages.length > 0) {
    const pageParams = [null, ...pages.slice(0, -1).map((page) => page.nextCursor)];
    queryClient.setQueryData(queryKeys.history(), { pages, pageParams });
  }
  queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Returns undefined for a missing or corrupt `value`. */
function parseEntry(value, schema, decodeData = (data) => data) {
  try {
    const data = JSON.parse(value);
    v.assert(schema, data);
    return decodeData(data);
  } catch {
    return undefined;
  }
}
