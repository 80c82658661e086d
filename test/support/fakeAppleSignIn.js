import { Platform } from 'react-native';

export function createFakeAppleSignIn() {
  return {
    checkAvailability: async () => Platform.OS === 'ios',
    requestCredential: async (nonce) => ({ identityToken: nonce, authorizationCode: 'code' }),
  };
}
