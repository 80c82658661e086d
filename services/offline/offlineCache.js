import {
  hasOfflineCopy,
  OFFLINE_QUERY_KEYS,
  restoreEntries,
  serializeEntries,
} from './cacheEntries';

const KEY_PREFIX = 'dewcode.v1.cache.';

/** Copies one user's queries to `storage` as they change, and back at launch. They never expire. */
export function createOfflineCache(storage, queryClient) {
  let userPrefix = null;
  let storedValues = new Map();
  let lastOperation = Promise.resolve();

  /** Runs storage operations in order. The app works online without the cache, so none rejects. */
  function enqueueOperation(operation) {
    lastOperation = lastOperation
      .then(operation)
      .catch((error) => console.warn(`offline cache operation failed: ${error.message}`));
    return lastOperation;
  }

  async function loadUserEntries(userId) {
    const prefix = `${KEY_PREFIX}${userId}.`;
    const cacheKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    await storage.multiRemove(cacheKeys.filter((key) => !key.startsWith(prefix)));
    if (!userId) {
      return;
    }
    userPrefix = prefix;
    const pairs = await storage.multiGet(cacheKeys.filter((key) => key.startsWith(prefix)));
    storedValues = new Map(pairs.map(([key, value]) => [key.slice(prefix.length), value]));
    restoreEntries(queryClient, storedValues);
  }

  async function saveChangedEntries() {
    const prefix = userPrefix;
    if (!prefix) {
      return;
    }
    const values = serializeEntries(queryClient);
    const removedNames = [...storedValues.keys()].filter((name) => !values.has(name));
    const changedPairs = [...values].filter(([name, value]) => storedValues.get(name) !== value);
    await storage.multiRemove(removedNames.map((name) => prefix + name));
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
      userPrefix = null;
      return enqueueOperation(async () => {
        await loadUserEntries(userId);
        await saveChangedEntries();
      });
    },
  };
}
