import { fromByteArray } from 'base64-js';
import { DocumentDirectoryPath, exists, readdir } from '@dr.pogodin/react-native-fs';
import { memoize } from 'es-toolkit';
import { getRandomValues } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';
import { NativeSystem } from '../../specs/NativeSystem';
import type { SecureStorage } from './secure-storage';
import type { KeyValueStore, Storage, StoreName } from './storage';

const MMKV_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;
const KEY_SECRET_NAME = 'storage-encryption-key';
// 24 bytes are 32 Base64 characters, the longest key that MMKV uses.
const KEY_BYTE_COUNT = 24;

async function hasStoreFiles(): Promise<boolean> {
  return (await exists(MMKV_DIRECTORY)) && (await readdir(MMKV_DIRECTORY)).length > 0;
}

/** Creates a key only before the first store exists: a different key would destroy its records. */
async function loadEncryptionKey(secureStorage: SecureStorage): Promise<string> {
  const storedKey = await secureStorage.getSecret(KEY_SECRET_NAME);
  if (storedKey) {
    return storedKey;
  }
  if (await hasStoreFiles()) {
    throw new Error(`The keychain has no "${KEY_SECRET_NAME}" for the existing stores`);
  }
  const newKey = fromByteArray(getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
  await secureStorage.setSecret(KEY_SECRET_NAME, newKey);
  if ((await secureStorage.getSecret(KEY_SECRET_NAME)) !== newKey) {
    throw new Error(`The keychain did not return the new "${KEY_SECRET_NAME}"`);
  }
  return newKey;
}

function openEncryptedStore(name: StoreName, encryptionKey: string): KeyValueStore {
  const mmkv = createMMKV({
    id: name,
    encryptionKey,
    encryptionType: 'AES-256',
    // The default discards the whole store after a checksum failure.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    removeAllKeys: () => mmkv.clearAll(),
    trimFile: () => mmkv.trim(),
    flushToDisk: async () => {
      // The .crc file holds the length and checksum of the data, so it is flushed second.
      await NativeSystem.flushFile(`${MMKV_DIRECTORY}/${name}`);
      await NativeSystem.flushFile(`${MMKV_DIRECTORY}/${name}.crc`);
    },
  };
}

export async function createNativeStorage(secureStorage: SecureStorage): Promise<Storage> {
  const encryptionKey = await loadEncryptionKey(secureStorage);
  return { openStore: memoize((name: StoreName) => openEncryptedStore(name, encryptionKey)) };
}
