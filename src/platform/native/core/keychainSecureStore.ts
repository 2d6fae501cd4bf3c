import * as Keychain from 'react-native-keychain';
import type { SecureStore } from '../../storage';

export const keychainSecureStore: SecureStore = {
  async getSecret(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    // Overnight jobs read the token and provider keys while the device is locked.
    const result = await Keychain.setGenericPassword('sheaf', value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`Keychain write failed for key ${key}`);
  },

  async removeSecret(key) {
    await Keychain.resetGenericPassword({ service: key });
  },

  listKeys: () => Keychain.getAllGenericPasswordServices(),
};
