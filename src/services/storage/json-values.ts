import type { KeyValueStore } from './storage';

/** Returns undefined for a missing value, and for a damaged one. */
export function readJson<Value>(store: KeyValueStore, key: string): Value | undefined {
  const json = store.getString(key);
  try {
    return json === undefined ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function writeJson(store: KeyValueStore, key: string, value: unknown): void {
  store.setString(key, JSON.stringify(value));
}
