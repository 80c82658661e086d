import { createObservableValue } from '../../utils/observableValue';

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
  const {
    getValue: getSession,
    setValue: publishSession,
    addListener,
  } = createObservableValue(null);

  return {
    /** @returns {Session | null} */
    getSession,
    addListener,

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
