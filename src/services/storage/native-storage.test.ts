import { readdir } from '@dr.pogodin/react-native-fs';
import { createMMKV } from 'react-native-mmkv';
import { NativeSystem } from '../../specs/NativeSystem';
import { createNativeStorage } from './native-storage';

jest.mock('../../specs/NativeSystem', () => ({ NativeSystem: { flushFile: jest.fn() } }));
jest.mock('expo-crypto', () => ({ getRandomValues: bytes => bytes.fill(1) }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  exists: async () => true,
  readdir: jest.fn(),
}));

function createSecureStorage(initialSecret?: string) {
  let secret = initialSecret;
  return {
    getSecret: jest.fn(async () => secret),
    setSecret: jest.fn(async (_name, value) => {
      secret = value;
    }),
    removeSecret: jest.fn(),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(readdir).mockResolvedValue([]);
});

test('opens a recoverable AES-256 store with a new 32-character key on first start', async () => {
  const storage = await createNativeStorage(createSecureStorage());

  storage.openStore('queue');

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'queue',
    encryptionKey: 'AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEB',
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

test('uses the stored key on a later start', async () => {
  const storage = await createNativeStorage(createSecureStorage('stored-key'));

  storage.openStore('queue');

  expect(createMMKV).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey: 'stored-key' }));
});

test('creates no key when the keychain cannot be read', async () => {
  const secureStorage = createSecureStorage('stored-key');
  secureStorage.getSecret.mockRejectedValue(new Error('Keystore is busy'));

  await expect(createNativeStorage(secureStorage)).rejects.toThrow('Keystore is busy');
  expect(secureStorage.setSecret).not.toHaveBeenCalled();
});

test('creates no key when the key is missing but stores exist', async () => {
  const secureStorage = createSecureStorage();
  jest.mocked(readdir).mockResolvedValue(['queue', 'queue.crc']);

  await expect(createNativeStorage(secureStorage)).rejects.toThrow('for the existing stores');
  expect(secureStorage.setSecret).not.toHaveBeenCalled();
});

test('rejects a new key that the keychain does not return', async () => {
  const secureStorage = createSecureStorage();
  secureStorage.setSecret.mockResolvedValue();

  await expect(createNativeStorage(secureStorage)).rejects.toThrow('did not return the new');
});

test('returns the same store for the same name', async () => {
  const storage = await createNativeStorage(createSecureStorage());

  expect(storage.openStore('queue')).toBe(storage.openStore('queue'));
});

test('throws when MMKV cannot store a value', async () => {
  jest.mocked(createMMKV).mockReturnValue({
    set: key => {
      throw new Error(`Failed to set value for key "${key}"!`);
    },
  });
  const storage = await createNativeStorage(createSecureStorage());

  expect(() => storage.openStore('queue').setString('record', '{}')).toThrow('key "record"');
});

test('flushes the data file and then its checksum file', async () => {
  const storage = await createNativeStorage(createSecureStorage());

  await storage.openStore('queue').flushToDisk();

  expect(jest.mocked(NativeSystem.flushFile).mock.calls).toEqual([
    ['/files/mmkv/queue'],
    ['/files/mmkv/queue.crc'],
  ]);
});
