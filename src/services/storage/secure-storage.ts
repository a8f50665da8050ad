/** Holds secrets under a key of the Android Keystore. */
export interface SecureStorage {
  getSecret(name: string): Promise<string | undefined>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}
