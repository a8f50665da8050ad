import { asyncNoop, memoize, noop } from 'es-toolkit';
import type { SecureStorage } from '../../src/services/storage/secure-storage';
import type { KeyValueStore, Storage } from '../../src/services/storage/storage';
import type { DeviceState } from './device-state';

/** A plain object in tests and `localStorage` in the browser. Keys are `<store>/<key>`. */
export type StoredValues = Record<string, string>;

function createStore(values: StoredValues, state: DeviceState, name: string): KeyValueStore {
  const prefix = `${name}/`;
  const store: KeyValueStore = {
    getString: key => values[prefix + key],
    setString: (key, value) => {
      if (state.isStorageFull) {
        throw new Error(`cannot write "${key}": storage is full`);
      }
      values[prefix + key] = value;
    },
    removeKey: key => void Reflect.deleteProperty(values, prefix + key),
    getAllKeys: () =>
      Object.keys(values)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    removeAllKeys: () => store.getAllKeys().forEach(store.removeKey),
    trimFile: noop,
    flushToDisk: asyncNoop,
  };
  return store;
}

export function createFakeStorage(values: StoredValues, state: DeviceState): Storage {
  return { openStore: memoize((name: string) => createStore(values, state, name)) };
}

export function createFakeSecureStorage(values: StoredValues, state: DeviceState): SecureStorage {
  const store = createStore(values, state, 'secrets');
  return {
    getSecret: async name => store.getString(name),
    setSecret: async (name, value) => store.setString(name, value),
    removeSecret: async name => store.removeKey(name),
  };
}
