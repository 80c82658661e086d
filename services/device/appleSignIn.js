import * as AppleAuthentication from 'expo-apple-authentication';

export const appleSignIn = {
  checkAvailability: AppleAuthentication.isAvailableAsync,
  requestCredential: (nonce) => AppleAuthentication.signInAsync({ nonce }),
};
