import { createSessionStore } from './sessionStore';
import { createApiClient } from '../api/apiClient';
import { createQueryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { createOfflineCache } from '../offline/offlineCache';

/** Keeps the token, the API client and both caches on the same user. */
export function createSessionManager(services) {
  const store = createSessionStore(services.secureStorage);
  const queryClient = createQueryClient(services);
  const offlineCache = createOfflineCache(services.cacheStorage, queryClient);
  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    sendRequest: services.sendRequest,
    getToken: () => store.getSession()?.token,
    onUnauthorized: replaceRefusedSession,
  });
  let isReplacingSession = false;

  async function restoreSession() {
    await store.loadSession();
    await offlineCache.switchUser(store.getSession()?.userId);
  }

  /** @param {import('./sessionStore').Session} session */
  async function startSession(session) {
    const isSameUser = session.userId === store.getSession()?.userId;
    await store.saveSession(session);
    if (isSameUser) {
      queryClient.invalidateQueries();
    } else {
      queryClient.resetQueries();
      await offlineCache.switchUser(session.userId);
    }
  }

  async function signInAnonymously({ lostAccount } = {}) {
    const { data: credentials } = await api.POST('/auth/anonymous');
    await startSession({ ...credentials, isProfileConfirmed: false, lostAccount });
  }

  async function confirmProfile() {
    const { userId, token } = store.getSession();
    await store.saveSession({ userId, token, isProfileConfirmed: true });
  }

  async function endSession() {
    await store.removeSession();
    await offlineCache.switchUser(null);
    queryClient.clear();
  }

  async function replaceRefusedSession(refusedToken) {
    const session = store.getSession();
    if (isReplacingSession || !session || refusedToken !== session.token) {
      return;
    }
    isReplacingSession = true;
    const account = queryClient.getQueryData(queryKeys.account);
    const lostAccount = { profile: account?.profile, wasLinked: account?.isAnonymous === false };
    try {
      await signInAnonymously({ lostAccount: session.lostAccount ?? lostAccount });
    } catch {
      // The refused token stays current, so the next refused request tries again.
    } finally {
      isReplacingSession = false;
    }
  }

  return {
    api,
    queryClient,
    getSession: store.getSession,
    addSessionListener: store.addListener,
    restoreSession,
    startSession,
    signInAnonymously,
    confirmProfile,
    endSession,
  };
}
