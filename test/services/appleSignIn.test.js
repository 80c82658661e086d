import { signInAsync } from 'expo-apple-authentication';

import { appleSignIn } from '../../services/device/appleSignIn';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

test('passes the nonce to Apple and requests no scope', async () => {
  signInAsync.mockResolvedValue({});

  await appleSignIn.requestCredential('nonce');

  expect(signInAsync).toHaveBeenLastCalledWith({ nonce: 'nonce' });
});

test('returns only the fields that the server verifies', async () => {
  const proof = { identityToken: 'token', authorizationCode: 'code' };
  signInAsync.mockResolvedValue({ ...proof, user: '001234.abcd', realUserStatus: 2 });

  await expect(appleSignIn.requestCredential('nonce')).resolves.toEqual(proof);
});

test('returns null when the user cancels', async () => {
  signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));

  await expect(appleSignIn.requestCredential('nonce')).resolves.toBeNull();
});

test('rethrows any other error', async () => {
  signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_FAILED'));

  await expect(appleSignIn.requestCredential('nonce')).rejects.toThrow('ERR_REQUEST_FAILED');
});
