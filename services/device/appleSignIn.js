import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';

export const appleSignIn = {
  checkAvailability: isAvailableAsync,

  /** Resolves to `{ identityToken, authorizationCode }`, or to null if the user cancels. */
  async requestCredential(nonce) {
    try {
      // No scope is requested, because the account needs neither a name nor an email address.
      const { identityToken, authorizationCode } = await signInAsync({ nonce });
      return { identityToken, authorizationCode };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
};
