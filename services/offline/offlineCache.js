import {
  hasOfflineCopy,
  OFFLINE_QUERY_KEYS,
  restoreEntries,
  serializeEntries,
} from './cacheEntries';
import { createTaskQueue } from '../../utils/taskQueue';

const KEY_PREFIX = 'dewcode.v1.cache.';

/** Copies one user's queries to `storage` as they change, and back at launch. They never expire. */
export function createOfflineCache(storage, queryClient) {
  // The user whose data `queryClient` holds. Operations queued for an earlier one are skipped.
  let currentPrefix = null;
  let storedValues = new Map();
  const storageOperations = createTaskQueue();

  /** Runs storage operations in order. The app works online without the cache, so none rejects. */
  function enqueueOperation(operation) {
    const prefix = currentPrefix;
    return storageOperations
      .enqueueTask(() => operation(prefix))
      .catch((error) => console.warn(`offline cache operation failed: ${error.message}`));
  }

  function isCurrentUser(prefix) {
    return prefix !== null && prefix === currentPrefix;
  }

  async function loadUserEntries(prefix) {
    storedValues = new Map();
    const cacheKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const userKeys = cacheKeys.filter((key) => prefix !== null && key.startsWith(prefix));
    await storage.multiRemove(cacheKeys.filter((key) => !userKeys.includes(key)));
    for (const key of userKeys) {
      // One unreadable entry would fail a multiGet of them all.
      storedValues.set(key.slice(prefix.length), await storage.getItem(key).catch(() => null));
    }
    if (isCurrentUser(prefix)) {
      restoreEntries(queryClient, storedValues);
    }
  }

  async function saveChangedEntries(prefix) {
    if (!isCurrentUser(prefix)) {
      return;
    }
    const values = serializeEntries(queryClient);
    const removedNames = [...storedValues.keys()].filter((name) => !values.has(name));
    const changedPairs = [...values].filter(([name, value]) => storedValues.get(name) !== value);
    await storage.multiRemove(removedNames.map((name) => prefix + name));
    removedNames.forEach((name) => storedValues.delete(name));
    if (changedPairs.length > 0) {
      await storage.multiSet(changedPairs.map(([name, value]) => [prefix + name, value]));
    }
    storedValues = values;
  }

  // Garbage collection of an unobserved query would delete its stored copy too.
  OFFLINE_QUERY_KEYS.forEach((key) => queryClient.setQueryDefaults(key, { gcTime: Infinity }));
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && hasOfflineCopy(query.queryKey)) {
      enqueueOperation(saveChangedEntries);
    }
  });

  return {
    /** Restores the entries of `userId` and deletes all others. Null deletes everything. */
    switchUser(userId) {
      currentPrefix = userId ? `${KEY_PREFIX}${userId}.` : null;
      enqueueOperation(loadUserEntries);
      return enqueueOperation(saveChangedEntries);
    },
  };
}
