import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'gr.kantari.app.session';

// The library rejects an empty user name.
const USER_NAME = 'token';

// Once Android's keystore has lost the key, every read fails with one of these codes. Only a new
// sign-in replaces the entry, so a rejection would lock the user away from unsent receipts.
const LOST_KEY_ERROR_CODES = [ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR];

/** @type {import('./types').Keychain} */
export const keychain = {
  getToken: async () => {
    try {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    } catch (error) {
      if (LOST_KEY_ERROR_CODES.includes(error.code)) return null;
      throw error;
    }
  },

  setToken: async (token) => {
    const result = await setGenericPassword(USER_NAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // The other current ciphers need the biometric permissions, which the manifest removes.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the token for service ${SERVICE}`);
  },

  deleteToken: async () => {
    await resetGenericPassword({ service: SERVICE });
  },
};
