export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be stored, for example on a full disk. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
  removeAllKeys(): void;
  /** Returns unused space to the file system. */
  trimFile(): void;
  /** Resolves once earlier writes would survive a power loss. */
  flushToDisk(): Promise<void>;
}

/** Each store is a separate file, so that damage to one cannot affect another. */
export type StoreName =
  | 'settings'
  | 'cache'
  | 'queue'
  | 'sent'
  | 'months'
  | 'demo'
  | 'demo-cache'
  | 'demo-queue'
  | 'demo-sent'
  | 'demo-settings';

export interface Storage {
  /** Returns the same store for the same `name`. */
  openStore(name: StoreName): KeyValueStore;
}
