import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { nativeSecureStorage } from './native-secure-storage';

jest.mock('react-native-keychain', () => ({
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(
    async ({ service }) =>
      service === 'session' && { service, username: service, password: 'token' },
  ),
  setGenericPassword: jest.fn(async (_username, _password, options) => options),
  resetGenericPassword: jest.fn(async () => true),
}));

test('reads the password of the service with the given name', async () => {
  expect(await nativeSecureStorage.getSecret('session')).toBe('token');
});

test('resolves undefined for an unknown name', async () => {
  expect(await nativeSecureStorage.getSecret('other')).toBeUndefined();
});

test('does not mistake a keychain failure for a missing secret', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Keystore is busy'));

  await expect(nativeSecureStorage.getSecret('session')).rejects.toThrow('Keystore is busy');
});

test('stores a secret that is readable without user authentication', async () => {
  await nativeSecureStorage.setSecret('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses a secret', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(nativeSecureStorage.setSecret('session', 'token')).rejects.toThrow('"session"');
});

test('removes only the named secret', async () => {
  await nativeSecureStorage.removeSecret('session');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
