import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'com.squeakyboards.app.credentials';
const ACCOUNT_NAME = 'members';

export const keychain = {
  /** Resolves to null if no secret is stored. */
  async readSecret() {
    const entry = await getGenericPassword({service: SERVICE});
    return entry ? entry.password : null;
  },

  async writeSecret(secret) {
    // Background refresh reads the secret while the phone is locked.
    await setGenericPassword(ACCOUNT_NAME, secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    });
  },
};
