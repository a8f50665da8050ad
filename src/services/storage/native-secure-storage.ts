import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from './secure-storage';

export const nativeSecureStorage: SecureStorage = {
  getSecret: async name => {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : undefined;
  },
  setSecret: async (name, value) => {
    // A terminal starts unattended, so reading must not require user authentication.
    const options = { service: name, storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
    if (!(await setGenericPassword(name, value, options))) {
      throw new Error(`The keychain did not store the secret "${name}"`);
    }
  },
  removeSecret: async name => {
    await resetGenericPassword({ service: name });
  },
};
