import * as Keychain from 'react-native-keychain';
import type { SecretStorage } from '../storage';

const service = 'com.hoodpin.app.session';

export const keychainSecrets: SecretStorage = {
  async readSecret() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    await Keychain.setGenericPassword('session', secret, {
      service,
      // A cruise refreshes its token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteSecret() {
    await Keychain.resetGenericPassword({ service });
  },
};
