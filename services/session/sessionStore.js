export const SESSION_STORAGE_KEY = 'dewcode.v1.session';

/**
 * @typedef {object} Session
 * @property {string} userId
 * @property {string} token
 * @property {boolean} isProfileConfirmed False until the user has been through Profile Setup.
 * @property {{ profile?: import('../api/schema').Profile, wasLinked: boolean }} [lostAccount]
 *   The account that the server stopped accepting, until Profile Setup has explained the reset.
 */

/** Holds the current `Session`, or null. Subscribers see a change only once it is stored. */
export function createSessionStore(secureStorage) {
  const listeners = new Set();
  let currentSession = null;

  function publishSession(session) {
    currentSession = session;
    listeners.forEach((listener) => listener());
  }

  return {
    /** @returns {Session | null} */
    getSession: () => currentSession,

    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async loadSession() {
      publishSession(JSON.parse(await secureStorage.getItem(SESSION_STORAGE_KEY)));
    },

    async saveSession(session) {
      await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
      publishSession(session);
    },

    async removeSession() {
      await secureStorage.removeItem(SESSION_STORAGE_KEY);
      publishSession(null);
    },
  };
}
