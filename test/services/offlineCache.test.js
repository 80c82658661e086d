import { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../services/api/queryKeys';
import { createOfflineCache } from '../../services/offline/offlineCache';
import version1Cache from '../fixtures/offlineCacheVersion1.json';
import { FakeDevice } from '../support/FakeDevice';

function createCache() {
  const storage = new FakeDevice().services.cacheStorage;
  for (const [name, data] of Object.entries(version1Cache)) {
    storage.values.set(`dewcode.v1.cache.first-user.${name}`, JSON.stringify(data));
  }
  const queryClient = new QueryClient();
  return { storage, queryClient, cache: createOfflineCache(storage, queryClient) };
}

function waitForOperations() {
  return new Promise((resolve) => setTimeout(resolve));
}

afterEach(() => jest.restoreAllMocks());

test.each(['second-user', null])(
  "deletes the previous user's entries on a switch to %s",
  async (userId) => {
    const { storage, cache } = createCache();
    storage.values.set('unrelated', 'value');

    await cache.switchUser(userId);

    expect([...storage.values.keys()]).toEqual(['unrelated']);
  },
);

test('restores nothing for a user who was replaced while their entries were loading', async () => {
  const { storage, queryClient, cache } = createCache();

  cache.switchUser('first-user');
  await cache.switchUser('second-user');

  expect(queryClient.getQueryData(queryKeys.history())).toBeUndefined();
  expect(storage.values.size).toBe(0);
});

test('writes nothing after a sign-out', async () => {
  const { storage, queryClient, cache } = createCache();
  await cache.switchUser('first-user');
  await cache.switchUser(null);

  queryClient.setQueryData(queryKeys.blacklist, []);
  await waitForOperations();

  expect(storage.values.size).toBe(0);
});

test('deletes an entry whose write was in progress at sign-out', async () => {
  const { storage, queryClient, cache } = createCache();
  await cache.switchUser('first-user');
  const { multiSet } = storage;
  let resumeWrite;
  storage.multiSet = (pairs) =>
    new Promise((resolve) => (resumeWrite = () => resolve(multiSet(pairs))));
  queryClient.setQueryData(queryKeys.blacklist, []);
  await waitForOperations();

  const signOut = cache.switchUser(null);
  await waitForOperations();
  resumeWrite();
  await signOut;

  expect(storage.values.size).toBe(0);
});

test('writes only the entry that changed', async () => {
  const { storage, queryClient, cache } = createCache();
  await cache.switchUser('first-user');
  const multiSet = jest.spyOn(storage, 'multiSet');

  queryClient.setQueryData(queryKeys.blacklist, []);
  await waitForOperations();

  expect(multiSet.mock.calls).toEqual([[[['dewcode.v1.cache.first-user.blacklist', '[]']]]]);
});

test('deletes an entry that storage cannot read, and restores the others', async () => {
  const { storage, queryClient, cache } = createCache();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Row too big to fit'));

  await cache.switchUser('first-user');

  expect(storage.values.has('dewcode.v1.cache.first-user.account')).toBe(false);
  expect(queryClient.getQueryData(queryKeys.blacklist)).toEqual(version1Cache.blacklist);
});

test('repeats a failed write at the next change', async () => {
  const { storage, queryClient, cache } = createCache();
  await cache.switchUser('first-user');
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));
  queryClient.setQueryData(queryKeys.blacklist, []);
  await waitForOperations();

  queryClient.setQueryData(queryKeys.alertCriteriaChangedAt, 1);
  await waitForOperations();

  expect(storage.values.get('dewcode.v1.cache.first-user.blacklist')).toBe('[]');
});
