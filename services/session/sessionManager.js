import { createSessionStore } from './sessionStore';
import { createTaskQueue } from '../../utils/taskQueue';
import { createApiClient } from '../api/apiClient';
import { SERVER_UNREACHABLE } from '../api/ApiError';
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
  const accountChanges = createTaskQueue();
  // A link whose reply was lost may have moved this user's data to the linked account.
  let hasUnconfirmedLink = false;

  async function restoreSession() {
    await store.loadSession();
    await offlineCache.switchUser(store.getSession()?.userId);
  }

  /** @param {import('./sessionStore').Session} session */
  async function startSession(session) {
    const isSameUser = session.userId === store.getSession()?.userId;
    await store.saveSession(session);
    hasUnconfirmedLink = false;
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

  /** Posts a proof of identity to a link endpoint, and continues as the user that it returns. */
  async function linkAccount(path, proof) {
    const { token } = store.getSession();
    try {
      return await accountChanges.enqueueTask(async () => {
        const { data: credentials } = await api.POST(path, { body: proof });
        return startLinkedSession(credentials);
      });
    } catch (error) {
      hasUnconfirmedLink ||= error.code === SERVER_UNREACHABLE;
      if (error.code === 'unauthorized') {
        await replaceRefusedSession(token);
      }
      throw error;
    }
  }

  async function startLinkedSession(credentials) {
    const { userId, isProfileConfirmed, lostAccount } = store.getSession();
    const isExistingAccount = credentials.userId !== userId;
    // If the identity had no account, the lost one is gone, and Profile Setup still needs its flags.
    const isStillLost = lostAccount && !isExistingAccount;
    await startSession({
      ...credentials,
      isProfileConfirmed,
      lostAccount: isStillLost ? { ...lostAccount, wasLinked: false } : undefined,
    });
    return { isExistingAccount };
  }

  function deleteAccount() {
    return accountChanges.enqueueTask(async () => {
      try {
        await api.DELETE('/account');
      } catch (error) {
        // A 401 means that an earlier attempt, or another phone, has deleted the account.
        if (error.code !== 'unauthorized') {
          throw error;
        }
      }
      await endSession();
    });
  }

  async function endSession() {
    await store.removeSession();
    await offlineCache.switchUser(null);
    queryClient.clear();
  }

  async function replaceRefusedSession(refusedToken) {
    const session = store.getSession();
    // A link or a deletion invalidates the token before its own reply arrives.
    if (accountChanges.hasPendingTasks() || !session || refusedToken !== session.token) {
      return;
    }
    const account = queryClient.getQueryData(queryKeys.account);
    const lostAccount = {
      profile: session.lostAccount?.profile ?? account?.profile,
      wasLinked: session.lostAccount?.wasLinked || hasUnconfirmedLink || !account?.isAnonymous,
    };
    try {
      await accountChanges.enqueueTask(() => signInAnonymously({ lostAccount }));
    } catch {
      // The refused token stays current, so the next refused request tries again.
    }
  }

  return {
    api,
    queryClient,
    getSession: store.getSession,
    addSessionListener: store.addListener,
    restoreSession,
    signInAnonymously,
    confirmProfile,
    linkAccount,
    deleteAccount,
  };
}
